import { createTestStore } from '@/tests/support/test-store';

import { startExportCleanup } from './export-cleanup';

it('deletes the files that an earlier run shared', async () => {
  const { store, services } = await createTestStore();
  await services.files.share({ name: 'clients.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1) });

  startExportCleanup(store);

  expect(services.files.sharedFiles).toEqual([]);
});
