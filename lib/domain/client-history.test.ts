import {
  buildAppointment,
  buildClient,
  buildDataset,
  buildRepeatRule,
  buildVisit,
  type DatasetOverrides,
} from '@/tests/support/builders';

import { type HistoryEntry, listUpcomingEntries, listVisitHistory, sumSpent } from './client-history';
import type { Appointment } from './records';

const NOW = '2027-02-15T19:00';

function buildBooking(date: string, overrides: Partial<Appointment> = {}): Appointment {
  const times = { startAt: `${date}T20:00`, endAt: `${date}T22:00` };
  return buildAppointment({ id: date, clientId: 'client-1', ...times, ...overrides });
}

const MONDAY_SERIES = {
  repeatRules: [buildRepeatRule()],
  appointments: [buildBooking('2027-02-01', { repeatRuleId: 'rule-1' })],
};

function listHistory(overrides: DatasetOverrides): HistoryEntry[] {
  return listVisitHistory(buildDataset({ clients: [buildClient()], ...overrides }), 'client-1', NOW);
}

function listUpcomingDates(overrides: DatasetOverrides): string[] {
  return listUpcomingEntries(buildDataset(overrides), 'client-1', NOW).map(({ at }) => at.slice(0, 10));
}

it('lists past occurrences and manual visits, newest first', () => {
  const history = listHistory({ ...MONDAY_SERIES, visits: [buildVisit({ at: '2027-02-03T21:00' })] });
  expect(history.map(({ at }) => at)).toEqual(['2027-02-08T20:00', '2027-02-03T21:00', '2027-02-01T20:00']);
});

it('omits cancelled appointments and those of other clients', () => {
  const appointments = [
    buildBooking('2027-02-02', { status: 'cancelled' }),
    buildBooking('2027-02-03', { clientId: 'client-2' }),
  ];
  expect(listHistory({ appointments })).toEqual([]);
});

it('joins a visit with its appointment, even one that has moved', () => {
  const visits = [buildVisit({ appointmentId: '2027-02-02', spent: '80.00' })];
  expect(listHistory({ appointments: [buildBooking('2027-02-02')], visits })).toMatchObject([
    { at: '2027-02-02T20:00', visit: { spent: '80.00' } },
  ]);
});

it('keeps a recorded visit whose appointment was cancelled afterwards', () => {
  const appointments = [buildBooking('2027-02-01', { status: 'cancelled' })];
  const history = listHistory({ appointments, visits: [buildVisit({ appointmentId: '2027-02-01' })] });
  expect(history.map(({ key }) => key)).toEqual(['visit-1']);
});

it('sums the amounts spent in hundredths', () => {
  const visits = [
    buildVisit({ spent: '0.10' }),
    buildVisit({ id: 'visit-2', spent: '0.20' }),
    buildVisit({ id: 'visit-3' }),
  ];
  expect(sumSpent(listHistory({ visits }))).toBe(30);
});

it('starts the upcoming occurrences with one later today', () => {
  expect(listUpcomingDates(MONDAY_SERIES).slice(0, 2)).toEqual(['2027-02-15', '2027-02-22']);
});

it('lists an appointment that is years ahead as upcoming', () => {
  expect(listUpcomingDates({ appointments: [buildBooking('2030-06-01')] })).toEqual(['2030-06-01']);
});
