import {
  buildAppointment,
  buildDataset,
  buildDeduction,
  buildEarningEntry,
  buildRepeatRule,
  buildVenue,
  type DatasetOverrides,
} from '@/tests/support/builders';

import { getMonthRange, toInstant } from './dates';
import { getPayPeriodRange } from './pay-periods';
import { calculatePayStatement, type PayStatement, type PayStatementQuery } from './pay-statement';
import type { Appointment } from './records';

const VENUE = buildVenue({ hourlyRates: [{ effectiveDate: '2027-01-01', amount: '10.00' }] });
const venueId = VENUE.id;

function buildShift(startAt: string, endAt: string, overrides: Partial<Appointment> = {}): Appointment {
  return buildAppointment({ id: startAt, startAt, endAt, venueId, ...overrides });
}

function calculateStatement(
  overrides: DatasetOverrides,
  query: Partial<PayStatementQuery> = {},
): PayStatement {
  return calculatePayStatement(buildDataset(overrides), {
    venue: VENUE,
    range: getMonthRange('2027-02'),
    now: toInstant('2027-12-01T09:00'),
    roundingUnit: 1,
    ...query,
  });
}

const BARTENDER_NIGHT = {
  appointments: [buildShift('2027-02-04T18:00', '2027-02-05T02:00')],
  earnings: [
    buildEarningEntry({ id: 'sales', amount: '2400.00', venueId }),
    buildEarningEntry({ id: 'tips', kind: 'tip', amount: '450.00', venueId }),
  ],
  deductions: [buildDeduction({ venueId })],
};

it("leaves the venue's sales out of take-home pay", () => {
  expect(calculateStatement(BARTENDER_NIGHT)).toMatchObject({ takeHome: 46_000, takeHomePerHour: 5_750 });
});

it("adds sales that are the worker's own income", () => {
  const venue = { ...VENUE, salesAreOwnIncome: true };
  expect(calculateStatement(BARTENDER_NIGHT, { venue }).takeHome).toBe(286_000);
});

it("ignores another venue's records", () => {
  expect(calculateStatement(BARTENDER_NIGHT, { venue: { ...VENUE, id: 'venue-2' } })).toMatchObject({
    workedMinuteCount: 0,
    takeHome: 0,
    takeHomePerHour: undefined,
  });
});

it('puts an overnight shift on the closing day wholly in the period that closes', () => {
  const appointments = [buildShift('2027-02-15T20:00', '2027-02-16T02:00')];
  const range = getPayPeriodRange({ kind: 'monthly', closingDay: 15 }, '2027-02-15');
  const nextRange = getPayPeriodRange({ kind: 'monthly', closingDay: 15 }, '2027-02-16');
  expect(range).toEqual({ startDate: '2027-01-16', endDate: '2027-02-15' });
  expect(calculateStatement({ appointments }, { range }).workedMinuteCount).toBe(360);
  expect(calculateStatement({ appointments }, { range: nextRange }).workedMinuteCount).toBe(0);
});

it('pays each shift at the rate of its start date', () => {
  const hourlyRates = [
    { effectiveDate: '2027-02-16', amount: '12.00' },
    { effectiveDate: '2027-02-08', amount: '10.00' },
  ];
  const appointments = [buildShift('2027-02-01T20:00', '2027-02-02T02:00', { repeatRuleId: 'rule-1' })];
  const statement = calculateStatement(
    { appointments, repeatRules: [buildRepeatRule()] },
    { venue: { ...VENUE, hourlyRates } },
  );
  expect(statement.wageLines).toEqual([
    { hourlyRate: undefined, minuteCount: 360, amount: 0 },
    { hourlyRate: 1_000, minuteCount: 720, amount: 12_000 },
    { hourlyRate: 1_200, minuteCount: 360, amount: 7_200 },
  ]);
});

it('counts only shifts that have ended and were not cancelled', () => {
  const appointments = [
    buildShift('2027-02-01T20:00', '2027-02-01T21:00'),
    buildShift('2027-02-02T20:00', '2027-02-02T22:00', { status: 'cancelled' }),
    buildShift('2027-02-03T20:00', '2027-02-03T23:00', { type: 'dohan', clientId: 'client-1' }),
    buildShift('2027-02-04T20:00', '2027-02-05T02:00'),
  ];
  expect(calculateStatement({ appointments }, { now: toInstant('2027-02-05T01:59') }).workedMinuteCount).toBe(
    60,
  );
});

it('pays the extra hour when daylight saving ends', () => {
  const appointments = [buildShift('2027-11-06T20:00', '2027-11-07T04:00')];
  expect(calculateStatement({ appointments }, { range: getMonthRange('2027-11') }).takeHome).toBe(9_000);
});

it.each([
  [1, 333],
  [100, 300],
])('rounds wages to a unit of %i hundredths', (roundingUnit, expected) => {
  const appointments = [buildShift('2027-02-01T20:00', '2027-02-01T20:20')];
  expect(calculateStatement({ appointments }, { roundingUnit }).takeHome).toBe(expected);
});

it('subtracts no wages for a shift in the hour that daylight saving skips', () => {
  const appointments = [buildShift('2027-03-14T02:30', '2027-03-14T03:00')];
  expect(calculateStatement({ appointments }, { range: getMonthRange('2027-03') }).takeHome).toBe(0);
});

it('is negative when deductions exceed pay', () => {
  expect(calculateStatement({ deductions: [buildDeduction({ venueId })] }).takeHome).toBe(-7_000);
});

it('counts pending and paid commissions, and lists the pending ones', () => {
  const commission = { kind: 'commission', amount: '40.00', venueId } as const;
  const earnings = [
    buildEarningEntry({ ...commission, id: 'pending', payoutStatus: 'pending' }),
    buildEarningEntry({ ...commission, id: 'paid', payoutStatus: 'paid' }),
  ];
  expect(calculateStatement({ earnings })).toMatchObject({
    takeHome: 8_000,
    pendingCommissions: [{ id: 'pending' }],
  });
});

it("gives a freelancer her own sales over her client appointments' hours", () => {
  const span = { startAt: '2027-02-04T13:00', endAt: '2027-02-04T15:00' };
  const records = {
    appointments: [
      buildAppointment({ ...span, id: 'nails', type: 'beauty', clientId: 'client-1' }),
      buildAppointment({ ...span, id: 'errand', type: 'personal_errand' }),
    ],
    earnings: [buildEarningEntry({ amount: '250.00' })],
    deductions: [buildDeduction({ kind: 'supplies', amount: '30.00' })],
  };
  expect(calculateStatement(records, { venue: undefined })).toMatchObject({
    takeHome: 22_000,
    takeHomePerHour: 11_000,
  });
});
