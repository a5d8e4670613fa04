import { formatCsv } from '@/lib/csv/export-csv';
import { listRecords } from '@/lib/domain/collection';
import { toLocalDateTime } from '@/lib/domain/dates';
import { createEntryFields } from '@/lib/domain/earning-form';
import { getEntryDefaults } from '@/lib/domain/entry-defaults';
import { saveEntry } from '@/lib/store/earning-actions';

import { createTestStore } from './test-store';

/** Logs a tip with the form's defaults at `instant`, and returns its stored date and its CSV row. */
export async function logTipAt(instant: string): Promise<{ date: string; csvRow: string }> {
  const now = toLocalDateTime(new Date(instant));
  const { store } = await createTestStore({}, now);
  const defaults = createEntryFields(getEntryDefaults(store.state.getState().dataset, now), '.');
  await saveEntry(store, { ...defaults, kind: 'tip', amount: '40.00' });
  const { dataset } = store.state.getState();
  return {
    date: listRecords(dataset.earnings)[0].date,
    csvRow: formatCsv(dataset, 'earnings').split('\n')[1],
  };
}
