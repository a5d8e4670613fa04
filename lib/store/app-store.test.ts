import { putRecord, removeRecord } from '@/lib/domain/change';
import { countRecords, findRecord, listRecords } from '@/lib/domain/collection';
import {
  buildAppointment,
  buildClient,
  buildClients,
  buildEarningEntry,
  buildMemo,
  buildVenue,
  LIFETIME_ENTITLEMENT,
} from '@/tests/support/builders';
import { createSeededServices, createTestStore, launchStore } from '@/tests/support/test-store';

import type { AppStore, CommitResult } from './app-store';
import { setDiscreet } from './settings-actions';

function listClientNames(store: AppStore): string[] {
  return listRecords(store.state.getState().dataset.clients)
    .map((client) => client.name)
    .sort();
}

function putClient(store: AppStore, id: string, name: string): Promise<CommitResult> {
  return store.commit(() => [putRecord('clients', buildClient({ id, name }))]);
}

async function undoCommit(result: CommitResult): Promise<CommitResult> {
  if (!result.ok) throw new Error(`Expected a successful commit, received ${result.reason}`);
  return result.undo();
}

describe('commit', () => {
  it('stores a record for the next launch', async () => {
    const { store, services } = await createTestStore();
    await putClient(store, 'a', 'Aya');
    expect(listClientNames(await launchStore(services))).toEqual(['Aya']);
  });

  it('keeps both of two overlapping changes', async () => {
    const { store, services } = await createTestStore();
    await Promise.all([putClient(store, 'a', 'Aya'), putClient(store, 'b', 'Ben')]);
    expect(listClientNames(await launchStore(services))).toEqual(['Aya', 'Ben']);
  });

  it('keeps the previous state when the write fails', async () => {
    const { store, services } = await createTestStore({ clients: [buildClient()] });
    services.keyValueStorage.faults.failsWrites = true;
    expect(await putClient(store, 'a', 'Aya')).toEqual({ ok: false, reason: 'writeFailed' });
    expect(listClientNames(store)).toEqual(['Kenta Mori']);
  });

  it('stores nothing of a change with an invalid record', async () => {
    const { store } = await createTestStore();
    await store.commit(() => [
      putRecord('clients', buildClient()),
      putRecord('memos', buildMemo({ text: '' })),
    ]);
    expect(listClientNames(store)).toEqual([]);
  });

  it('removes the memos of a removed client', async () => {
    const { store } = await createTestStore({ clients: [buildClient()], memos: [buildMemo()] });
    await store.commit(() => [removeRecord('clients', 'client-1')]);
    expect(countRecords(store.state.getState().dataset.memos)).toBe(0);
  });

  it('unlinks the earnings of a removed client', async () => {
    const earnings = [buildEarningEntry({ clientId: 'client-1' })];
    const { store } = await createTestStore({ clients: [buildClient()], earnings });
    await store.commit(() => [removeRecord('clients', 'client-1')]);
    expect(listRecords(store.state.getState().dataset.earnings)).toEqual([buildEarningEntry()]);
  });
});

describe('after a failed read', () => {
  async function launchWithFailedRead(): ReturnType<typeof createTestStore> {
    const services = await createSeededServices({ clients: [buildClient()] });
    services.keyValueStorage.faults.failsReads = true;
    const store = await launchStore(services);
    services.keyValueStorage.clearFaults();
    return { store, services };
  }

  it('refuses a commit', async () => {
    const { store } = await launchWithFailedRead();
    expect(await putClient(store, 'a', 'Aya')).toEqual({ ok: false, reason: 'unreadData' });
  });

  it('finds the data again on retry', async () => {
    const { store } = await launchWithFailedRead();
    await putClient(store, 'a', 'Aya');
    await store.load();
    expect(listClientNames(store)).toEqual(['Kenta Mori']);
  });

  it('still turns discreet mode on', async () => {
    const { store } = await launchWithFailedRead();
    await setDiscreet(store, true);
    expect(store.state.getState().isDiscreet).toBe(true);
  });

  it('erases the unread data', async () => {
    const { store, services } = await launchWithFailedRead();
    await store.clear();
    expect(await services.keyValueStorage.listKeys()).toEqual([]);
  });
});

describe('free limits', () => {
  it('refuses an eleventh client', async () => {
    const { store } = await createTestStore({ clients: buildClients(10) });
    expect(await putClient(store, 'a', 'Aya')).toEqual({ ok: false, reason: 'clientLimit' });
  });

  it('accepts an eleventh client with Premium', async () => {
    const { store } = await createTestStore({
      clients: buildClients(10),
      device: { entitlement: LIFETIME_ENTITLEMENT },
    });
    expect((await putClient(store, 'a', 'Aya')).ok).toBe(true);
  });

  it('keeps clients beyond the limit editable', async () => {
    const { store } = await createTestStore({ clients: buildClients(12) });
    expect((await putClient(store, 'client-12', 'Aya')).ok).toBe(true);
  });

  it('refuses to unarchive a second venue', async () => {
    const { store } = await createTestStore({
      venues: [buildVenue(), buildVenue({ id: 'old', archived: true })],
    });
    const result = await store.commit(() => [putRecord('venues', buildVenue({ id: 'old' }))]);
    expect(result).toEqual({ ok: false, reason: 'venueLimit' });
  });

  it('undoes the deletion of a client beyond the limit', async () => {
    const { store } = await createTestStore({ clients: buildClients(12) });
    await undoCommit(await store.commit(() => [removeRecord('clients', 'client-12')]));
    expect(listClientNames(store)).toHaveLength(12);
  });

  it('refuses an undo whose slot a new client has taken', async () => {
    const { store } = await createTestStore({ clients: buildClients(10) });
    const deletion = await store.commit(() => [removeRecord('clients', 'client-10')]);
    await putClient(store, 'a', 'Aya');
    expect(await undoCommit(deletion)).toEqual({ ok: false, reason: 'clientLimit' });
  });
});

describe('undo', () => {
  const appointment = buildAppointment({ clientId: 'client-1' });

  it('restores a link and keeps a later edit of the same record', async () => {
    const { store } = await createTestStore({ clients: [buildClient()], appointments: [appointment] });
    const deletion = await store.commit(() => [removeRecord('clients', 'client-1')]);
    await store.commit(() => [putRecord('appointments', buildAppointment({ note: 'Later edit' }))]);
    await undoCommit(deletion);
    expect(findRecord(store.state.getState().dataset.appointments, appointment.id)).toMatchObject({
      clientId: 'client-1',
      note: 'Later edit',
    });
  });

  it('keeps a created record that was edited since', async () => {
    const { store } = await createTestStore();
    const creation = await putClient(store, 'a', 'Aya');
    await putClient(store, 'a', 'Ayako');
    await undoCommit(creation);
    expect(listClientNames(store)).toEqual(['Ayako']);
  });

  it('restores a record without its link to a client deleted since', async () => {
    const { store } = await createTestStore({ clients: [buildClient()], appointments: [appointment] });
    const deletion = await store.commit(() => [removeRecord('appointments', appointment.id)]);
    await store.commit(() => [removeRecord('clients', 'client-1')]);
    await undoCommit(deletion);
    expect(listRecords(store.state.getState().dataset.appointments)).toEqual([buildAppointment()]);
  });
});
