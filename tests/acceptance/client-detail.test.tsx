import { screen } from '@testing-library/react-native';

import { buildAppointment, buildMemo, buildVenue, buildVisit } from '../support/builders';
import { openClientDetail, readStoredClients } from '../support/client-screens';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const MEMO_ROW = '1 Feb, Prefers the corner table';
const PAST_DOHAN = buildAppointment({
  type: 'dohan',
  clientId: 'client-1',
  startAt: '2027-02-02T18:00',
  endAt: '2027-02-02T20:00',
});

describe('contact', () => {
  it('logs a contact, and the list shows it', async () => {
    await openClientDetail({ lastContactAt: '2027-01-02T15:00:00.000Z' });
    await pressControls('Log contact', 'Back');
    expect(screen.getByText('Contacted today')).toBeVisible();
  });

  it('undoes a logged contact', async () => {
    await openClientDetail({ lastContactAt: '2027-01-02T15:00:00.000Z' });
    await pressControls('Log contact', 'Undo');
    expect(screen.getByText('34 days')).toBeVisible();
  });

  it('calls and messages the phone number', async () => {
    const services = await openClientDetail({ phoneNumber: '+1 (202) 555-0142' });
    await pressControls('Call', 'Message');
    expect(services.links.openedUrls).toEqual(['tel:+12025550142', 'sms:+12025550142']);
  });

  it('says so when no app can call', async () => {
    const services = await openClientDetail({ phoneNumber: '555 0142' });
    services.links.openUrl = () => Promise.reject(new Error('No handler for the tel scheme'));
    await pressControl('Call');
    expect(screen.getByText('No app on this phone could open that number.')).toBeOnTheScreen();
  });
});

describe('memos', () => {
  it('adds a memo dated today', async () => {
    await openClientDetail();
    await pressControl('Add memo');
    await enterText('Memo', 'Moving to Kyoto');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: '5 Feb, Moving to Kyoto' })).toBeVisible();
  });

  it('edits a memo', async () => {
    await openClientDetail({}, { memos: [buildMemo()] });
    await pressControl(MEMO_ROW);
    await enterText('Memo', 'Prefers the bar');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: '1 Feb, Prefers the bar' })).toBeVisible();
  });

  it('deletes a memo and restores it with Undo', async () => {
    await openClientDetail({}, { memos: [buildMemo()] });
    await pressControls(MEMO_ROW, 'Delete memo');
    expect(screen.queryByRole('button', { name: MEMO_ROW })).toBeNull();
    await pressControl('Undo');
    expect(screen.getByRole('button', { name: MEMO_ROW })).toBeVisible();
  });

  it.each([
    ['a blank memo', ' \n', 'Write a memo.'],
    ['a memo of 2,001 characters', 'a'.repeat(2001), 'Use at most 2000 characters.'],
  ])('refuses %s and keeps its text', async (_description, text, expected) => {
    await openClientDetail();
    await pressControl('Add memo');
    await enterText('Memo', text);
    await pressControl('Save');
    expect(screen.getByText(expected)).toBeVisible();
    expect(screen.getByLabelText('Memo').props.value).toBe(text);
  });

  it('renders a long list of memos a page at a time', async () => {
    const memos = Array.from({ length: 300 }, (_, index) => buildMemo({ id: `memo-${index}` }));
    await openClientDetail({}, { memos });
    await pressControl('Show more (297)');
    expect(screen.getAllByText('Prefers the corner table')).toHaveLength(28);
  });
});

describe('visits', () => {
  it('adds a visit at the only venue', async () => {
    await openClientDetail({}, { venues: [buildVenue()] });
    await pressControl('Add visit');
    await enterText('Amount spent', '1,250');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Fri 5 Feb, 09:00, Visit, Club Lumen, $1,250' })).toBeVisible();
  });

  it('removes the venue and amount of a visit', async () => {
    const visits = [buildVisit({ venueId: 'venue-1', spent: '80.00' })];
    await openClientDetail({}, { venues: [buildVenue()], visits });
    await pressControls(/^Mon 1 Feb/, 'Venue, Club Lumen', 'No venue');
    await enterText('Amount spent', '');
    await pressControl('Save');
    expect(screen.getByRole('button', { name: 'Mon 1 Feb, 20:00, Visit' })).toBeVisible();
  });

  it('refuses a visit on a future date', async () => {
    await openClientDetail();
    await pressControls('Add visit', /^Date, /, /^Saturday,? 6 February 2027/, 'Save');
    expect(screen.getByText('Choose today or an earlier date.')).toBeVisible();
  });

  it('counts a recorded appointment once and totals what was spent', async () => {
    const visits = [
      buildVisit({ appointmentId: PAST_DOHAN.id, spent: '100.50' }),
      buildVisit({ id: 'visit-2', spent: '20.00' }),
    ];
    await openClientDetail({}, { appointments: [PAST_DOHAN], visits });
    expect(screen.getByText('2')).toBeVisible();
    expect(screen.getByText('$120.50')).toBeVisible();
  });

  it('deletes a visit', async () => {
    await openClientDetail({}, { visits: [buildVisit()] });
    await pressControls(/^Mon 1 Feb/, 'Delete visit');
    expect(screen.getByText('Past appointments and visits you add appear here.')).toBeVisible();
  });
});

describe('appointments', () => {
  it('opens an upcoming appointment in its editor', async () => {
    const appointment = buildAppointment({ type: 'dohan', clientId: 'client-1', note: 'Table 4' });
    await openClientDetail({}, { appointments: [appointment] });
    await pressControl('Fri 5 Feb, 20:00, Dohan');
    expect(screen.getByDisplayValue('Table 4')).toBeVisible();
  });

  it('books again and lists the booking as upcoming', async () => {
    await openClientDetail({}, { appointments: [PAST_DOHAN] });
    await pressControls('Book again', /^Book .*9 Feb/);
    expect(screen.getByRole('button', { name: 'Tue 9 Feb, 18:00, Dohan' })).toBeVisible();
  });
});

describe('deletion', () => {
  it('keeps the client when the confirmation is cancelled', async () => {
    const services = await openClientDetail();
    await pressControls('Delete client', 'Cancel');
    expect(await readStoredClients(services)).toHaveLength(1);
  });

  it('returns to the list after the confirmation', async () => {
    await openClientDetail();
    await pressControls('Delete client', 'Delete');
    expect(screen.getByText('No clients yet.')).toBeVisible();
  });

  it('restores the client with their memos on Undo', async () => {
    await openClientDetail({}, { memos: [buildMemo()] });
    await pressControls('Delete client', 'Delete', 'Undo', /^Kenta Mori, /);
    expect(screen.getByRole('button', { name: MEMO_ROW })).toBeVisible();
  });
});

it('shows neither a year nor an age for a birthday without a year', async () => {
  await openClientDetail({ birthday: { month: 2, day: 29 } });
  expect(screen.getByLabelText('Birthday 29 Feb')).toBeVisible();
});
