import { type ImportedClient, separateDuplicates } from '@/lib/domain/client-import';
import { countRecords, listRecords } from '@/lib/domain/collection';
import { buildClient, buildClients, buildDataset, LIFETIME_ENTITLEMENT } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/test-store';

import { exportCsv, importClients } from './csv-actions';

function buildRow(overrides: Partial<ImportedClient> = {}): ImportedClient {
  return { name: 'Mia', drinks: [], topics: [], ...overrides };
}

describe('exportCsv', () => {
  it('shares a dated UTF-8 file with a byte-order mark', async () => {
    const { store, services } = await createTestStore({ device: { entitlement: LIFETIME_ENTITLEMENT } });

    await exportCsv(store, 'clients');

    const [file] = services.files.sharedFiles;
    expect(file).toMatchObject({ name: 'mitsuba-clients-2027-02-05.csv', mimeType: 'text/csv' });
    expect([...file.bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('refuses without Premium', async () => {
    const { store, services } = await createTestStore();

    expect(await exportCsv(store, 'clients')).toEqual({ ok: false, reason: 'premiumRequired' });
    expect(services.files.sharedFiles).toEqual([]);
  });
});

describe('importClients', () => {
  it('turns the notes into one memo', async () => {
    const { store } = await createTestStore();

    await importClients(store, [buildRow({ notes: 'Met in Osaka' })]);

    const { clients, memos } = store.state.getState().dataset;
    expect(listRecords(memos)).toMatchObject([
      { clientId: listRecords(clients)[0].id, text: 'Met in Osaka' },
    ]);
  });

  it('removes the clients and memos of the import on undo', async () => {
    const { store } = await createTestStore({ clients: [buildClient()] });
    const result = await importClients(store, [
      buildRow({ notes: 'Met in Osaka' }),
      buildRow({ name: 'Noah' }),
    ]);

    if (result.ok) await result.undo();

    const { clients, memos } = store.state.getState().dataset;
    expect([result.ok, listRecords(clients), listRecords(memos)]).toEqual([true, [buildClient()], []]);
  });

  it('adds a client once when it runs twice', async () => {
    const { store } = await createTestStore();

    await Promise.all([importClients(store, [buildRow()]), importClients(store, [buildRow()])]);

    expect(countRecords(store.state.getState().dataset.clients)).toBe(1);
  });

  it('adds nothing when the rows exceed the free limit', async () => {
    const { store } = await createTestStore({ clients: buildClients(9) });

    expect(await importClients(store, [buildRow(), buildRow({ name: 'Noah' })])).toEqual({
      ok: false,
      reason: 'clientLimit',
    });
    expect(countRecords(store.state.getState().dataset.clients)).toBe(9);
  });
});

describe('separateDuplicates', () => {
  const dataset = buildDataset({
    clients: [
      buildClient({ name: 'Émile Mori', phoneNumber: '090-5550-0101', birthday: { month: 3, day: 4 } }),
    ],
  });

  it.each([
    [{ name: 'emile  MORI' }, true],
    [
      { name: 'Émile Mori', phoneNumber: '+81 90 5550 0101', birthday: { year: 1990, month: 3, day: 4 } },
      true,
    ],
    [{ name: 'Émile Mori', phoneNumber: '090-5550-0202' }, false],
    [{ name: 'Émile Mori', birthday: { month: 4, day: 3 } }, false],
  ])('decides that %j is a stored client: %s', (overrides, isDuplicate) => {
    expect(separateDuplicates(dataset, [buildRow(overrides)]).duplicates.length === 1).toBe(isDuplicate);
  });

  it('skips a repeated row, and keeps a namesake whose cells differ', () => {
    const namesake = buildRow({ notes: 'The dentist' });

    expect(separateDuplicates(dataset, [buildRow(), buildRow({ name: 'MIA' }), namesake])).toEqual({
      newClients: [buildRow(), namesake],
      duplicates: [buildRow({ name: 'MIA' })],
    });
  });
});
