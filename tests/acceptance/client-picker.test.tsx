import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';

import { buildClient, buildClients, buildMemo, buildVisit, type DatasetOverrides } from '../support/builders';
import { readStoredClients } from '../support/client-screens';
import { renderApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const SEARCH = 'Search or type a new name';
const RECORDS = {
  clients: [
    buildClient({ warningNote: 'Shellfish allergy', drinks: ['Oolong', 'Gin'], topics: ['Golf'] }),
    buildClient({ id: 'lena', name: 'Lena Ortiz' }),
  ],
  memos: [buildMemo(), buildMemo({ id: 'memo-2', at: '2027-02-03T15:00:00.000Z', text: 'Got a puppy' })],
  visits: [buildVisit({ spent: '640.00' })],
};

async function openPicker(overrides?: DatasetOverrides): Promise<FakeServices> {
  const services = await renderApp(overrides);
  await pressControls('Add appointment', 'Client, None');
  return services;
}

it('selects a client found by search', async () => {
  await openPicker(RECORDS);
  await enterText(SEARCH, 'ortiz');
  expect(screen.queryByRole('radio', { name: /^Kenta/ })).toBeNull();
  await pressControl('Lena Ortiz');
  expect(screen.getByRole('button', { name: 'Client, Lena Ortiz' })).toBeVisible();
});

it('clears the selection', async () => {
  await openPicker(RECORDS);
  await pressControls('Lena Ortiz', 'Client, Lena Ortiz', 'No client');
  expect(screen.getByRole('button', { name: 'Client, None' })).toBeVisible();
});

it('creates and selects a client from the typed name', async () => {
  await openPicker();
  await enterText(SEARCH, ' Yuki Arai ');
  await pressControl(/^Add “Yuki Arai”/);
  expect(screen.getByRole('button', { name: 'Client, Yuki Arai' })).toBeVisible();
});

it('refuses to create a client whose name is too long', async () => {
  await openPicker();
  await enterText(SEARCH, 'a'.repeat(61));
  expect(screen.getByText('Use at most 60 characters.')).toBeVisible();
});

it('opens the paywall instead of creating an eleventh client', async () => {
  const services = await openPicker({ clients: buildClients(10) });
  await enterText(SEARCH, 'Yuki');
  await pressControl(/^Add “Yuki”/);
  expect(await screen.findByText('Room for every client')).toBeOnTheScreen();
  expect(await readStoredClients(services)).toHaveLength(10);
});

it('summarizes the selected client', async () => {
  await openPicker(RECORDS);
  await pressControl('Kenta Mori, Shellfish allergy');
  expect(screen.getByText('Shellfish allergy')).toBeVisible();
  expect(screen.getByText('Drinks Oolong, Gin')).toBeVisible();
  expect(screen.getByText('Topics Golf')).toBeVisible();
  expect(screen.getByText('Last memo 3 Feb · Got a puppy')).toBeVisible();
  expect(screen.getByText('Last visit 1 Feb · $640')).toBeVisible();
});

it('masks the picker and the summary in discreet mode', async () => {
  await openPicker({ ...RECORDS, settings: { discreet: true } });
  await pressControl('K•••, •••••');
  const privateText = /Kenta|Lena|Shellfish|Oolong|Golf|puppy|640/;
  expect(screen.queryByText(privateText, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByText('Last visit 1 Feb · •••••')).toBeVisible();
});
