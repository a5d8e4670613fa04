import type { CsvTableName } from '@/constants/csv';
import { formatCsv } from '@/lib/csv/export-csv';
import { createImportChange, type ImportedClient } from '@/lib/domain/client-import';
import { toLocalDate } from '@/lib/domain/dates';
import { yieldToRenderer } from '@/lib/services/yield-to-renderer';

import { selectHasUnreadData, selectIsPremium } from './app-state';
import type { AppStore, CommitResult } from './app-store';
import { runTransfer, shareFile, type TransferFailure } from './file-actions';

/** Opens the share sheet with one CSV file. */
export function exportCsv(
  store: AppStore,
  tableName: CsvTableName,
): Promise<{ ok: true } | TransferFailure<'unreadData' | 'premiumRequired'>> {
  return runTransfer(store, async () => {
    const state = store.state.getState();
    if (selectHasUnreadData(state)) return { ok: false, reason: 'unreadData' } as const;
    if (!selectIsPremium(state)) return { ok: false, reason: 'premiumRequired' } as const;

    await yieldToRenderer();
    return shareFile(store, {
      name: `mitsuba-${tableName}-${toLocalDate(state.now)}.csv`,
      mimeType: 'text/csv',
      bytes: new TextEncoder().encode(formatCsv(state.dataset, tableName)),
    });
  });
}

/** Adds all of `rows` that are no duplicates in one commit, or none when they exceed the free limit. */
export function importClients(store: AppStore, rows: ImportedClient[]): Promise<CommitResult> {
  return store.commit((dataset, context) => createImportChange(dataset, rows, context));
}
