import { act, screen } from '@testing-library/react-native';

import { toInstant } from '@/lib/domain/dates';

import { buildAppointment, buildClient, buildVenue } from '../support/builders';
import { buildSeries } from '../support/calendar-builders';
import { createOnboardedServices, openApp, renderApp, reopenApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const EMPTY_MESSAGE = 'No appointments — tap + to add.';

function matchDay(dayAndMonth: string): RegExp {
  return new RegExp(`^\\w+,? ${dayAndMonth} 2027`);
}

/** Lists the days of the visible month whose cell announces an appointment. */
function listBookedDays(): number[] {
  return screen
    .queryAllByRole('radio', { name: /2027, \d+ appointment/ })
    .map((cell) => Number(/\d+/.exec(cell.props.accessibilityLabel)?.[0]));
}

describe('calendar', () => {
  it('shows an overnight shift on both days, with 6 h and "+1 day"', async () => {
    const services = await renderApp();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();

    await pressControl('Add appointment');
    expect(screen.getByText('6 h')).toBeOnTheScreen();
    expect(screen.getByText('+1 day')).toBeOnTheScreen();
    await pressControl('Save');
    await reopenApp(services);

    expect(screen.getByRole('button', { name: 'Shift, 20:00–02:00, +1 day, 6 h' })).toBeVisible();
    await pressControl(matchDay('6 February'));
    expect(screen.getByRole('button', { name: 'Shift from Fri 20:00, until 02:00' })).toBeVisible();
  });

  it('joins each 12-hour time of a continued shift with a no-break space', async () => {
    const services = await createOnboardedServices({ appointments: [buildAppointment()] });
    services.localization.locale = { ...services.localization.locale, uses24HourClock: false };
    await openApp(services);

    await pressControl(matchDay('6 February'));

    expect(screen.getByRole('button', { name: /^Shift from/ })).toHaveAccessibleName(
      'Shift from Fri 8:00\u00a0PM, until 2:00\u00a0AM',
      { normalizer: (text) => text },
    );
  });

  it('repeats on the next four Mondays, and deletes only the chosen one', async () => {
    await renderApp();

    await pressControls(matchDay('8 February'), 'Add appointment', 'Repeat, Never', 'Weekly', 'Save');
    expect(listBookedDays()).toEqual([8, 15, 22]);
    await pressControl('Next month');
    expect(listBookedDays()).toEqual([1, 8, 15, 22, 29]);

    await pressControls(
      'Previous month',
      matchDay('15 February'),
      /^Shift, /,
      'Delete appointment',
      'This one',
    );
    expect(screen.getByText(EMPTY_MESSAGE)).toBeVisible();
    expect(listBookedDays()).toEqual([8, 22]);
  });

  it('warns before deleting all of a series with a past, and undoes it', async () => {
    await renderApp(buildSeries());

    await pressControls(matchDay('8 February'), /^Shift, /, 'Delete appointment');
    expect(screen.getByText(/also removes past dates/)).toBeOnTheScreen();
    await pressControl('All');
    expect(listBookedDays()).toEqual([]);

    await pressControl('Undo');
    expect(listBookedDays()).toEqual([1, 8, 15, 22]);
  });

  it('moves this and following to another weekday, and shows the new date', async () => {
    await renderApp(buildSeries());

    await pressControls(
      matchDay('15 February'),
      /^Shift, /,
      /^Date, /,
      matchDay('17 February'),
      'Save',
      'This and following',
    );

    expect(listBookedDays()).toEqual([1, 8, 17, 24]);
    expect(screen.getByRole('heading', { name: /^Wed,? 17 Feb$/ })).toBeVisible();
  });

  it('cancels one occurrence without asking for a scope', async () => {
    await renderApp(buildSeries());

    await pressControls(matchDay('8 February'), /^Shift, /, 'Cancelled', 'Save');

    expect(screen.getByRole('button', { name: 'Shift, 20:00–23:00, 3 h, Cancelled' })).toBeVisible();
    expect(listBookedDays()).toEqual([1, 15, 22]);
  });

  it('follows today across midnight', async () => {
    const services = await renderApp();

    await act(async () => services.clock.setNow(toInstant('2027-02-06T00:00')));

    expect(screen.getByRole('heading', { name: /^Today, Sat,? 6 Feb$/ })).toBeVisible();
  });

  it('masks the client, venue and note of a row in discreet mode', async () => {
    const details = {
      clientId: 'client-1',
      venueId: 'venue-1',
      note: 'Corner table',
      endAt: '2027-02-05T21:00',
    };
    await renderApp({
      clients: [buildClient()],
      venues: [buildVenue()],
      appointments: [buildAppointment({ type: 'dohan', ...details })],
    });

    await pressControl('Discreet mode');

    expect(screen.getByRole('button', { name: 'K•••, 20:00–21:00, Dohan, •••••, •••••' })).toBeVisible();
  });
});

describe('appointment editor', () => {
  it('takes the times of a newly chosen type, and keeps its length when the start moves', async () => {
    await renderApp({ clients: [buildClient()] });

    await pressControls('Add appointment', 'All types', 'Training', 'Start, 14:00', 'Hour 23', 'Done');
    await pressControls('Client, None', /^Kenta Mori/, 'Reminder, None', '1 hour before', 'Save');

    expect(
      screen.getByRole('button', { name: 'Kenta Mori, 23:00–01:00, +1 day, Training, 2 h, Reminder set' }),
    ).toBeVisible();
  });

  it('keeps chosen times when the type changes', async () => {
    await renderApp();

    await pressControls('Add appointment', 'End, 02:00', 'Hour 3', 'Done', 'Dohan');

    expect(screen.getByRole('button', { name: 'Start, 20:00' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'End, 03:00' })).toBeOnTheScreen();
  });

  it('saves nothing while the repeat ends before it starts', async () => {
    await renderApp();

    await pressControls(
      'Add appointment',
      'Repeat, Never',
      'Weekly',
      /^Last date/,
      matchDay('2 February'),
      'Save',
    );
    expect(screen.getByText(/The repeat ends before its first date/)).toBeOnTheScreen();

    await pressControls(/^Last date/, matchDay('12 February'), 'Save');
    expect(listBookedDays()).toEqual([5, 12]);
  });

  it('refuses a note of more than 2000 characters', async () => {
    await renderApp();

    await pressControl('Add appointment');
    await enterText('Note', 'x'.repeat(2001));
    await pressControl('Save');

    expect(screen.getByText('Use at most 2000 characters.')).toBeOnTheScreen();
  });

  it('keeps the form and its note after a failed write', async () => {
    const services = await renderApp();
    await pressControl('Add appointment');
    await enterText('Note', 'Black dress');

    services.keyValueStorage.faults.failsWrites = true;
    await pressControl('Save');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();

    services.keyValueStorage.faults.failsWrites = false;
    await pressControl('Save');
    expect(screen.getByText('Black dress')).toBeVisible();
  });

  it('asks before discarding a change', async () => {
    await renderApp();

    await pressControls('Add appointment', 'Dohan', 'Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('warns of an overlap and still saves', async () => {
    await renderApp({ appointments: [buildAppointment()] });

    await pressControl('Add appointment');
    expect(screen.getByText(/^Overlaps Shift on Fri,? 5 Feb, 20:00–02:00/)).toBeOnTheScreen();
    await pressControl('Save');

    expect(screen.getByText('2 appointments')).toBeVisible();
  });

  it('copies an appointment to the tapped dates', async () => {
    await renderApp({ appointments: [buildAppointment()] });

    await pressControls(
      /^Shift, /,
      'Copy to dates',
      matchDay('9 February'),
      matchDay('18 February'),
      'Copy to 2 dates',
    );

    expect(listBookedDays()).toEqual([5, 9, 18]);
  });
});
