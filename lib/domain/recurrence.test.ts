import dayjs from 'dayjs';
import fc from 'fast-check';

import { buildRepeatRule } from '@/tests/support/builders';

import type { DateRange } from './dates';
import type { RepeatRule } from './records';
import { findFirstOccurrenceDate, listOccurrenceDates } from './recurrence';

const FEBRUARY = { startDate: '2027-02-01', endDate: '2027-02-28' };

/** Visits each day from the rule's start and counts Mondays, sharing no arithmetic with the implementation. */
function listDatesDayByDay(rule: RepeatRule, range: DateRange): string[] {
  const dates: string[] = [];
  let weekIndex = 0;
  for (let day = dayjs(rule.startDate); !day.isAfter(range.endDate); day = day.add(1, 'day')) {
    const date = day.format('YYYY-MM-DD');
    if (day.day() === 1 && date !== rule.startDate) weekIndex++;
    const isInPattern = rule.weekdays.includes(day.day()) && weekIndex % (rule.intervalWeeks ?? 1) === 0;
    const isInBounds = date >= range.startDate && date <= (rule.untilDate ?? date);
    if (isInPattern && isInBounds && !rule.exceptions.includes(date)) dates.push(date);
  }
  return dates;
}

function createDateArbitrary(minOffset: number, maxOffset: number): fc.Arbitrary<string> {
  return fc
    .integer({ min: minOffset, max: maxOffset })
    .map((dayCount) => dayjs('2027-10-01').add(dayCount, 'day').format('YYYY-MM-DD'));
}

describe('listOccurrenceDates', () => {
  it('agrees with a day-by-day reference across a year end, a leap day and both clock changes', () => {
    const ruleArbitrary = fc.record({
      id: fc.constant('rule-1'),
      weekdays: fc.array(fc.integer({ min: 0, max: 6 }), { minLength: 1, maxLength: 7 }),
      intervalWeeks: fc.option(fc.integer({ min: 1, max: 8 }), { nil: undefined }),
      startDate: createDateArbitrary(0, 120),
      untilDate: fc.option(createDateArbitrary(60, 220), { nil: undefined, freq: 2 }),
      exceptions: fc.array(createDateArbitrary(0, 200), { maxLength: 40, size: 'max' }),
    });
    const rangeArbitrary = fc.record({
      startDate: createDateArbitrary(-10, 130),
      endDate: createDateArbitrary(100, 200),
    });

    fc.assert(
      fc.property(ruleArbitrary, rangeArbitrary, (rule, range) => {
        expect(listOccurrenceDates(rule, range)).toEqual(listDatesDayByDay(rule, range));
      }),
      { seed: 20270205, numRuns: 300 },
    );
  });

  it('includes the end date', () => {
    const rule = buildRepeatRule({ untilDate: '2027-02-15' });

    expect(listOccurrenceDates(rule, FEBRUARY)).toEqual(['2027-02-01', '2027-02-08', '2027-02-15']);
  });

  it('counts Sunday as the last day of the week of the start date', () => {
    const rule = buildRepeatRule({ startDate: '2027-02-07', weekdays: [0, 1], intervalWeeks: 2 });

    expect(listOccurrenceDates(rule, FEBRUARY)).toEqual(['2027-02-07', '2027-02-15', '2027-02-21']);
  });

  it('keeps the interval of a rule that started decades before the range', () => {
    const rule = buildRepeatRule({ startDate: '1969-12-22', intervalWeeks: 2 });

    expect(listOccurrenceDates(rule, FEBRUARY)).toEqual(['2027-02-01', '2027-02-15']);
  });
});

describe('findFirstOccurrenceDate', () => {
  it('skips leading exceptions', () => {
    const rule = buildRepeatRule({ intervalWeeks: 2, exceptions: ['2027-02-01', '2027-02-15'] });

    expect(findFirstOccurrenceDate(rule)).toBe('2027-03-01');
  });

  it('returns undefined when the rule ends before its first weekday', () => {
    const rule = buildRepeatRule({ weekdays: [5], untilDate: '2027-02-04' });

    expect(findFirstOccurrenceDate(rule)).toBeUndefined();
  });
});
