import { findRecord, listRecords } from '@/lib/domain/collection';
import { createSnapshot } from '@/lib/domain/dataset';
import {
  buildAppointment,
  buildClient,
  buildClients,
  buildEarningEntry,
  buildMemo,
  buildVisit,
} from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/test-store';

import { deleteClient, logContact, saveClient, saveMemo, saveVisit } from './client-actions';

const NOW = '2027-02-05T14:00:00.000Z';
const PROFILE = { name: 'Lena Ortiz', drinks: [], topics: [] };
const LINKED_RECORDS = {
  clients: [buildClient()],
  memos: [buildMemo()],
  visits: [buildVisit()],
  appointments: [buildAppointment({ clientId: 'client-1' })],
  earnings: [buildEarningEntry({ clientId: 'client-1' })],
};

it('creates one client when the same save is repeated', async () => {
  const { store } = await createTestStore();
  await Promise.all([saveClient(store, 'lena', PROFILE), saveClient(store, 'lena', PROFILE)]);
  expect(listRecords(store.state.getState().dataset.clients)).toEqual([
    { id: 'lena', createdAt: NOW, ...PROFILE },
  ]);
});

it('keeps the contact time and clears an emptied field when editing', async () => {
  const { store } = await createTestStore({
    clients: [buildClient({ lastContactAt: NOW, warningNote: 'Nuts' })],
  });
  await saveClient(store, 'client-1', { ...PROFILE, warningNote: undefined });
  expect(listRecords(store.state.getState().dataset.clients)).toEqual([
    buildClient({ name: 'Lena Ortiz', lastContactAt: NOW }),
  ]);
});

it('refuses an eleventh client on the free tier', async () => {
  const { store } = await createTestStore({ clients: buildClients(10) });
  expect(await saveClient(store, 'lena', PROFILE)).toEqual({ ok: false, reason: 'clientLimit' });
});

it('deletes memos and visits with a client and unlinks appointments and earnings', async () => {
  const { store } = await createTestStore(LINKED_RECORDS);
  await deleteClient(store, 'client-1');
  const { clients, memos, visits, appointments, earnings } = createSnapshot(store.state.getState().dataset);
  expect({ clients, memos, visits, appointments, earnings }).toEqual({
    clients: [],
    memos: [],
    visits: [],
    appointments: [buildAppointment()],
    earnings: [buildEarningEntry()],
  });
});

it('restores every record and link when a deletion is undone', async () => {
  const { store } = await createTestStore(LINKED_RECORDS);
  const result = await deleteClient(store, 'client-1');
  if (result.ok) await result.undo();
  expect(createSnapshot(store.state.getState().dataset)).toMatchObject(LINKED_RECORDS);
});

it('sets the last contact to now', async () => {
  const { store } = await createTestStore({ clients: [buildClient()] });
  await logContact(store, 'client-1');
  expect(findRecord(store.state.getState().dataset.clients, 'client-1')?.lastContactAt).toBe(NOW);
});

it('keeps the date of an edited memo', async () => {
  const { store } = await createTestStore(LINKED_RECORDS);
  await saveMemo(store, { id: 'memo-1', clientId: 'client-1', text: 'Window seat' });
  expect(listRecords(store.state.getState().dataset.memos)).toEqual([buildMemo({ text: 'Window seat' })]);
});

it('keeps the appointment link of an edited visit', async () => {
  const visit = buildVisit({ appointmentId: 'appointment-1' });
  const { store } = await createTestStore({ ...LINKED_RECORDS, visits: [visit] });
  await saveVisit(store, { id: 'visit-1', clientId: 'client-1', at: visit.at, spent: '80.00' });
  expect(listRecords(store.state.getState().dataset.visits)).toEqual([{ ...visit, spent: '80.00' }]);
});
