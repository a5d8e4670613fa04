import type { PickedFile, SharedFile } from '@/lib/services/files';

import type { AppStore } from './app-store';

/** `failed` is an unexpected error, such as a full disk or a file that its provider could not deliver. */
export interface TransferFailure<Reason extends string = never> {
  ok: false;
  reason: Reason | 'failed';
}

/** Runs `transfer`, and turns a rejection into a logged `failed` result. */
export function runTransfer<Result>(
  store: AppStore,
  transfer: () => Promise<Result>,
): Promise<Result | TransferFailure> {
  return transfer().catch((error: unknown) => {
    store.services.errorLog.record(error);
    return { ok: false, reason: 'failed' };
  });
}

export function pickFile(
  store: AppStore,
  maxByteCount: number,
): Promise<{ ok: true; file: PickedFile } | TransferFailure<'cancelled' | 'tooLarge'>> {
  return runTransfer(store, async () => {
    const result = await store.services.files.pick(maxByteCount);
    return result.status === 'picked'
      ? { ok: true, file: result.file }
      : { ok: false, reason: result.status };
  });
}

export function shareFile(store: AppStore, file: SharedFile): Promise<{ ok: true } | TransferFailure> {
  return runTransfer(store, async () => {
    await store.services.files.share(file);
    return { ok: true };
  });
}
