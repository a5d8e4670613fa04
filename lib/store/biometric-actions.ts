import { patchDeviceState } from '@/lib/domain/change';

import type { AppStore, WriteResult } from './app-store';

/** Shows the system prompt. Resolves `refused`, and changes nothing, when it does not succeed. */
export async function enableBiometrics(store: AppStore, prompt: string): Promise<WriteResult | 'refused'> {
  if (!(await store.services.biometrics.enable(prompt))) return 'refused';
  return store.commit(() => [patchDeviceState({ biometricEnabled: true })]);
}

export async function disableBiometrics(store: AppStore): Promise<WriteResult> {
  const { biometrics, errorLog } = store.services;
  const result = await store.commit(() => [patchDeviceState({ biometricEnabled: false })]);
  if (result.ok) await biometrics.disable().catch(errorLog.record);
  return result;
}
