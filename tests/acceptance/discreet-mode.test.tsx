import { screen, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { SCREENS, SHEETS } from '@/app/navigation/registry';
import type { FakeServices } from '@/dev/fakes/fake-services';

import { renderApp } from '../support/render-app';
import { SECRET_DATASET, SECRET_PATTERN } from '../support/secret-dataset';
import { pressControls } from '../support/user-actions';

const ROUTES: Record<string, () => unknown> = { ...SCREENS, ...SHEETS };
const TEXT_PROPS =
  /^(value|defaultValue|placeholder|content|aria-label|aria-valuetext|accessibility(Label|Hint|Value))$/;

const CLIENT = ['Clients', /^K•••/];
const APPOINTMENT = [/^K•••, 18:00/];
const VENUE = ['Settings', /^Venues/, /^•••••/];
const ANALYTICS = ['Earnings', 'Analytics'];
const PAY_STATEMENT = ['Settings', 'Pay statements'];

/** The controls that a user presses, from Calendar, to reach each route. */
const PATHS: Record<keyof typeof SCREENS | keyof typeof SHEETS, (string | RegExp)[]> = {
  AppointmentEditor: APPOINTMENT,
  CopyAppointment: [...APPOINTMENT, 'Copy to dates'],
  CompleteVisit: ['Complete K•••'],
  Reminders: ['Reminders'],
  ClientDetail: CLIENT,
  ClientEditor: [...CLIENT, 'Edit client'],
  MemoEditor: [...CLIENT, /1 Feb, •••••$/],
  VisitEditor: [...CLIENT, /^(Visit, .*1 Feb|.*1 Feb.*Visit)/],
  BookAgain: [...CLIENT, 'Book again'],
  EntryEditor: ['Earnings', /^Sales, /],
  GoalEditor: ['Earnings', 'Set goal'],
  Analytics: ANALYTICS,
  PendingCommissions: [...ANALYTICS, '1 pending commission'],
  PayStatement: PAY_STATEMENT,
  DeductionEditor: [...PAY_STATEMENT, /^Tip-out/],
  Venues: ['Settings', /^Venues/],
  VenueDetail: VENUE,
  VenueEditor: [...VENUE, 'Edit venue'],
  PayPeriodEditor: [...VENUE, /^Pay period/],
  HourlyRateEditor: [...VENUE, /^••••• an hour/],
  ChangePasscode: ['Settings', 'Change passcode'],
  Erase: ['Settings', 'Erase all data'],
  Backup: ['Settings', /^Backup/],
  BackupImport: ['Settings', 'Restore from backup'],
  CsvExport: ['Settings', /^CSV export/],
  ClientImport: ['Settings', 'Import clients'],
  Paywall: ['Settings', /^Mitsuba Premium/],
  Legal: ['Settings', 'Privacy policy'],
};

/** Searches the text, input values and accessibility labels of everything mounted, covered screens included. */
function listVisibleSecrets(): string[] {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
    .flatMap(({ children, props }) => [
      children.filter((child) => typeof child === 'string').join(''),
      ...Object.keys(props)
        .filter((name) => TEXT_PROPS.test(name))
        .map((name) => JSON.stringify(props[name]) ?? ''),
    ])
    .filter((text) => SECRET_PATTERN.test(text));
}

function renderSecretApp(discreet: boolean): Promise<FakeServices> {
  return renderApp(
    { ...SECRET_DATASET, settings: { discreet, notificationStyle: 'detailed' } },
    '2027-02-05T21:00',
  );
}

it('has a path to every registered route', () => {
  expect(Object.keys(PATHS).sort()).toEqual(Object.keys(ROUTES).sort());
});

it('finds the markers while discreet mode is off', async () => {
  await renderSecretApp(false);
  expect(listVisibleSecrets()).toContain('Ken secret-name');
});

it.each(Object.entries(PATHS))('shows no private value in %s', async (name, path) => {
  await renderSecretApp(true);
  await pressControls(...path);
  expect(screen.UNSAFE_queryAllByType(ROUTES[name]() as ComponentType)).toHaveLength(1);
  expect(listVisibleSecrets()).toEqual([]);
});

it.each([
  ['the client picker', [...APPOINTMENT, /^Client, /]],
  ['the venue picker', [...APPOINTMENT, /^Venue, /]],
  ['the record of a shift', ['Complete Shift']],
  ['an overlap warning', ['Add appointment']],
  ['the birthday list', ['Clients', 'Birthdays']],
  ['the dialog that deletes a client', [...CLIENT, 'Delete client']],
  ['the exact amounts of a chart', [...ANALYTICS, 'Show exact amounts']],
])('shows no private value in %s', async (_description, path) => {
  await renderSecretApp(true);
  await pressControls(...path);
  expect(listVisibleSecrets()).toEqual([]);
});

it('masks every open screen and sheet when it is turned on', async () => {
  await renderSecretApp(false);
  await pressControls('Earnings', 'Clients', /^Ken/, 'Edit client', 'Discreet mode');
  expect(listVisibleSecrets()).toEqual([]);
});

it('puts no private value in a detailed notification', async () => {
  const { notifier } = await renderSecretApp(true);
  await waitFor(() => expect(JSON.stringify([...notifier.pending.values()])).toContain('K•••'));
  expect(
    [...notifier.pending.values()].filter(({ title, body }) => SECRET_PATTERN.test(title + body)),
  ).toEqual([]);
});
