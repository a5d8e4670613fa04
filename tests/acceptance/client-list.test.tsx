import { act, screen } from '@testing-library/react-native';

import { toInstant } from '@/lib/domain/dates';

import { buildClient, buildClients, buildMemo, LIFETIME_ENTITLEMENT } from '../support/builders';
import { openClients } from '../support/client-screens';
import { reopenApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const SEARCH = 'Search names, drinks, memos';
const RECORDS = {
  clients: [
    buildClient({
      drinks: ['Hibiki highball'],
      birthday: { month: 2, day: 8, year: 1990 },
      lastContactAt: '2027-02-03T15:00:00.000Z',
    }),
    buildClient({ id: 'marcus', name: 'Marcus Bell', lastContactAt: '2027-01-02T15:00:00.000Z' }),
    buildClient({ id: 'ana', name: 'Ana Silva', birthday: { month: 2, day: 13 } }),
  ],
  memos: [buildMemo({ clientId: 'marcus' })],
};
const KENTA_ROW = 'Kenta Mori, Contacted 2 days ago, Birthday in 3 days';
const MARCUS_ROW = 'Marcus Bell, 34 days since contact';
const ANA_ROW = 'Ana Silva, Never contacted';

function listRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^(Kenta Mori|Marcus Bell|Ana Silva|.•••), / })
    .map((row) => row.props.accessibilityLabel as string);
}

it('shows the empty state', async () => {
  await openClients();
  expect(screen.getByText('No clients yet.')).toBeVisible();
});

it('lists days since contact, with a badge only for a birthday within 7 days', async () => {
  await openClients(RECORDS);
  expect(listRowLabels()).toEqual([KENTA_ROW, ANA_ROW, MARCUS_ROW]);
});

it('shows the badge of a new client whose birthday is in 3 days', async () => {
  await openClients();
  await pressControl('Add client');
  await enterText('Name', 'Lena Ortiz');
  await enterText('Birth month', '2');
  await enterText('Birth day', '8');
  await pressControl('Save');
  expect(await screen.findByText('in 3 days')).toBeVisible();
});

it('updates badges and day counts at midnight', async () => {
  const services = await openClients(RECORDS);
  await act(async () => services.clock.setNow(toInstant('2027-02-06T00:00')));
  expect(listRowLabels()).toEqual([
    'Kenta Mori, Contacted 3 days ago, Birthday in 2 days',
    'Ana Silva, Never contacted, Birthday in 7 days',
    'Marcus Bell, 35 days since contact',
  ]);
});

it.each([
  ['A–Z', [ANA_ROW, KENTA_ROW, MARCUS_ROW]],
  ['To contact, 1', [MARCUS_ROW]],
  ['Birthdays', ['Ana Silva, 13 Feb', 'Kenta Mori, 8 Feb · turns 37, Birthday in 3 days']],
])('shows the clients of the view "%s"', async (view, expected) => {
  await openClients(RECORDS);
  await pressControl(view);
  // FlashList recycles rows and positions them by style, so their order in the tree means nothing.
  expect(listRowLabels().sort()).toEqual(expected);
});

it.each([
  ['silva', ANA_ROW],
  ['ＨＩＢＩＫＩ', 'Kenta Mori, Drink: Hibiki highball, Birthday in 3 days'],
  ['corner', 'Marcus Bell, Memo: …the corner table'],
])('shows what matched the search "%s"', async (query, expected) => {
  await openClients(RECORDS);
  await enterText(SEARCH, query);
  expect(listRowLabels()).toEqual([expected]);
});

it('says so when a search has no match', async () => {
  await openClients(RECORDS);
  await enterText(SEARCH, 'zzz');
  expect(screen.getByText('No matching clients')).toBeVisible();
});

it('offers to search all clients when the view excludes the match', async () => {
  await openClients(RECORDS);
  await enterText(SEARCH, 'marcus');
  await pressControls('Birthdays', 'Search all clients');
  expect(listRowLabels()).toEqual([MARCUS_ROW]);
});

it('shows initials in discreet mode, also after a relaunch', async () => {
  const services = await openClients(RECORDS);
  await pressControl('Discreet mode');
  await reopenApp(services);
  await pressControl('Clients');
  expect(screen.getByText('K•••')).toBeVisible();
  expect(screen.queryByText(/Kenta/)).toBeNull();
});

it('clears the search when discreet mode turns on', async () => {
  await openClients(RECORDS);
  await enterText(SEARCH, 'marcus');
  await pressControl('Discreet mode');
  expect(screen.getByLabelText(SEARCH)).toHaveDisplayValue('');
});

it('masks a matched memo in discreet mode', async () => {
  await openClients({ ...RECORDS, settings: { discreet: true } });
  await enterText(SEARCH, 'corner');
  expect(listRowLabels()).toEqual(['M•••, Memo: •••••']);
});

it('opens the paywall and no editor at the free limit', async () => {
  await openClients({ clients: buildClients(10) });
  await pressControl('Add client');
  expect(await screen.findByText('Room for every client')).toBeVisible();
  expect(screen.queryByText('New client', { includeHiddenElements: true })).toBeNull();
});

it('opens the editor for an eleventh client with Premium', async () => {
  await openClients({ clients: buildClients(10), device: { entitlement: LIFETIME_ENTITLEMENT } });
  await pressControl('Add client');
  expect(screen.getByRole('heading', { name: 'New client' })).toBeVisible();
});
