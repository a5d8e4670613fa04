import { buildAppointment, buildDataset, buildRepeatRule } from '@/tests/support/builders';

import { findGoal, getGoalPace, getGoalPercent, getRemainingTime } from './goals';

describe('findGoal', () => {
  const goals = ['2026-10', '2027-01', '2027-03'].map((month) => ({ id: month, month, amount: '1000.00' }));

  it.each([
    ['2027-01', '2027-01'],
    ['2027-02', '2027-01'],
    ['2026-09', undefined],
  ])('gives %s the goal of %s', (month, expected) => {
    expect(findGoal(buildDataset({ goals }), month)?.month).toBe(expected);
  });
});

describe('getGoalPercent', () => {
  it.each([
    [40_000, 40],
    [29_000, 29],
    [99_999, 99],
    [100_000, 100],
    [250_000, 100],
  ])('shows %d of 100000 as %d percent', (total, expected) => {
    expect(getGoalPercent(total, 100_000)).toBe(expected);
  });
});

describe('getRemainingTime', () => {
  it('counts the planned shifts that have not ended, with repeats', () => {
    const dataset = buildDataset({
      repeatRules: [buildRepeatRule()],
      appointments: [
        buildAppointment({
          id: 'mondays',
          repeatRuleId: 'rule-1',
          startAt: '2027-02-01T20:00',
          endAt: '2027-02-02T02:00',
        }),
        buildAppointment({ id: 'in-progress' }),
        buildAppointment({ id: 'cancelled', status: 'cancelled' }),
        buildAppointment({ id: 'dinner', type: 'dohan' }),
      ],
    });
    expect(getRemainingTime(dataset, '2027-02', '2027-02-06T01:00')).toEqual({ shiftCount: 4, dayCount: 23 });
  });

  it('keeps the last shift of a month until it ends in the next', () => {
    const appointments = [buildAppointment({ startAt: '2027-01-31T20:00', endAt: '2027-02-01T02:00' })];
    expect(getRemainingTime(buildDataset({ appointments }), '2027-01', '2027-02-01T01:00')).toEqual({
      shiftCount: 1,
      dayCount: 0,
    });
  });

  it.each([
    ['2027-03', 31],
    ['2027-01', 0],
  ])('gives %s %d days on 5 February', (month, expected) => {
    expect(getRemainingTime(buildDataset(), month, '2027-02-05T09:00').dayCount).toBe(expected);
  });
});

describe('getGoalPace', () => {
  it('spreads the shortfall over the shifts and rounds up', () => {
    expect(getGoalPace(240_000, 600_000, { shiftCount: 13, dayCount: 24 })).toEqual({
      kind: 'perShift',
      amount: 27_700,
      count: 13,
    });
  });

  it('uses the days when no shift remains', () => {
    expect(getGoalPace(240_000, 600_000, { shiftCount: 0, dayCount: 24 })).toEqual({
      kind: 'perDay',
      amount: 15_000,
      count: 24,
    });
  });

  it('reports the exact shortfall of a month that is over', () => {
    expect(getGoalPace(99_950, 100_000, { shiftCount: 0, dayCount: 0 })).toEqual({
      kind: 'missed',
      amount: 50,
    });
  });

  it('reports a goal that the total equals as reached', () => {
    expect(getGoalPace(100_000, 100_000, { shiftCount: 2, dayCount: 3 })).toEqual({ kind: 'reached' });
  });
});
