import fc from 'fast-check';

import { addDays, isDateInRange } from './dates';
import { getPayPeriodRange } from './pay-periods';
import type { PayPeriod } from './records';

it.each<[PayPeriod, string, string, string]>([
  [{ kind: 'weekly', startWeekday: 1 }, '2027-02-07', '2027-02-01', '2027-02-07'],
  [{ kind: 'weekly', startWeekday: 0 }, '2027-02-07', '2027-02-07', '2027-02-13'],
  [{ kind: 'twice_monthly' }, '2027-02-15', '2027-02-01', '2027-02-15'],
  [{ kind: 'twice_monthly' }, '2028-02-16', '2028-02-16', '2028-02-29'],
  [{ kind: 'monthly', closingDay: 15 }, '2027-02-15', '2027-01-16', '2027-02-15'],
  [{ kind: 'monthly', closingDay: 15 }, '2027-12-16', '2027-12-16', '2028-01-15'],
  [{ kind: 'monthly', closingDay: 31 }, '2027-02-28', '2027-02-01', '2027-02-28'],
  [{ kind: 'monthly', closingDay: 30 }, '2027-01-31', '2027-01-31', '2027-02-28'],
  [{ kind: 'monthly', closingDay: 30 }, '2027-03-01', '2027-03-01', '2027-03-30'],
])('with %j, puts %s in the period %s to %s', (payPeriod, date, startDate, endDate) => {
  expect(getPayPeriodRange(payPeriod, date)).toEqual({ startDate, endDate });
});

it('divides the calendar into periods with no gap and no overlap', () => {
  const payPeriods = fc.oneof(
    fc.integer({ min: 0, max: 6 }).map((startWeekday): PayPeriod => ({ kind: 'weekly', startWeekday })),
    fc.constant<PayPeriod>({ kind: 'twice_monthly' }),
    fc.integer({ min: 1, max: 31 }).map((closingDay): PayPeriod => ({ kind: 'monthly', closingDay })),
  );
  const dates = fc.nat(800).map((dayCount) => addDays('2027-01-01', dayCount));
  fc.assert(
    fc.property(payPeriods, dates, (payPeriod, date) => {
      const range = getPayPeriodRange(payPeriod, date);
      const nextDate = addDays(range.endDate, 1);
      expect(isDateInRange(date, range)).toBe(true);
      expect(getPayPeriodRange(payPeriod, range.startDate)).toEqual(range);
      expect(getPayPeriodRange(payPeriod, nextDate).startDate).toBe(nextDate);
    }),
    { seed: 1, numRuns: 300 },
  );
});
