import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';

import { buildClient, type DatasetOverrides } from '../support/builders';
import { openClientDetail, openClients, readStoredClients } from '../support/client-screens';
import { enterText, pressControl, pressControls } from '../support/user-actions';

async function startNewClient(name: string, overrides?: DatasetOverrides): Promise<FakeServices> {
  const services = await openClients(overrides);
  await pressControl('Add client');
  await enterText('Name', name);
  return services;
}

it('saves added tags and text that was typed but not added', async () => {
  const services = await startNewClient(' Lena Ortiz ');
  await enterText('Add a drink', 'Negroni');
  await pressControl('Add drink');
  await enterText('Add a drink', 'Oolong');
  await enterText('Add a topic', 'Her trip to Lisbon');
  await pressControl('Save');
  expect(await readStoredClients(services)).toMatchObject([
    { name: 'Lena Ortiz', drinks: ['Negroni', 'Oolong'], topics: ['Her trip to Lisbon'] },
  ]);
});

it('suggests a drink of another client', async () => {
  await startNewClient('Lena', { clients: [buildClient({ drinks: ['Dry martini'] })] });
  await enterText('Add a drink', 'mart');
  await pressControl('Add Dry martini');
  expect(screen.getByRole('button', { name: 'Remove Dry martini' })).toBeVisible();
});

it('removes a drink, and edits and removes topics', async () => {
  const services = await openClientDetail({ drinks: ['Oolong', 'Gin'], topics: ['Golf', 'Pupy'] });
  await pressControls('Edit client', 'Remove Oolong');
  await enterText('Topic 2', 'Puppy');
  await pressControls('Remove Topic 1', 'Save');
  expect(await readStoredClients(services)).toMatchObject([{ drinks: ['Gin'], topics: ['Puppy'] }]);
});

it('asks for a name', async () => {
  await startNewClient('  ');
  await pressControl('Save');
  expect(screen.getByText('Enter a name.')).toBeVisible();
});

it('refuses a name of 61 characters without cutting it', async () => {
  await startNewClient('a'.repeat(61));
  await pressControl('Save');
  expect(screen.getByText('Use at most 60 characters.')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(61));
});

it('refuses an impossible birthday', async () => {
  const services = await startNewClient('Lena');
  await enterText('Birth month', '2');
  await enterText('Birth day', '30');
  await pressControl('Save');
  expect(screen.getByText('That date does not exist.')).toBeVisible();
  expect(await readStoredClients(services)).toEqual([]);
});

it('warns of a duplicate name and allows it', async () => {
  const services = await startNewClient('kenta mori', { clients: [buildClient()] });
  expect(screen.getByText(/^You already have a client with this name/)).toBeVisible();
  await pressControl('Save');
  expect(await readStoredClients(services)).toHaveLength(2);
});

it('leaves text unchanged while kana are being composed', async () => {
  await startNewClient('もりｋ ');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('もりｋ ');
});

it('asks before discarding a topic that was only typed', async () => {
  await openClientDetail();
  await pressControl('Edit client');
  await enterText('Add a topic', 'Golf');
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('keeps the form and its input when the write fails', async () => {
  const services = await startNewClient('Lena');
  services.keyValueStorage.faults.failsWrites = true;
  await pressControl('Save');
  expect(screen.getByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lena');
});

it('keeps every masked value when saving in discreet mode', async () => {
  const details = {
    phoneticName: 'もり',
    phoneNumber: '555 0142',
    warningNote: 'Nuts',
    birthday: { month: 2, day: 29 },
    drinks: ['Oolong'],
    topics: ['Golf'],
  };
  const services = await openClientDetail(details, { settings: { discreet: true } });
  await pressControl('Edit client');
  expect(screen.getAllByDisplayValue('•••••')).toHaveLength(7);
  await pressControl('Save');
  expect(await readStoredClients(services)).toMatchObject([buildClient(details)]);
});
