import { buildAppointment, buildDataset, buildRepeatRule, buildVenue } from '@/tests/support/builders';

import { type EntryDefaults, getEntryDefaults } from './entry-defaults';
import type { Appointment } from './records';

const LAST_JANUARY_SHIFT = buildAppointment({
  startAt: '2027-01-31T20:00',
  endAt: '2027-02-01T02:00',
  venueId: 'lumen',
});

function getDefaultsAt(now: string, appointments: Appointment[]): EntryDefaults {
  const venues = [buildVenue({ id: 'lumen' }), buildVenue({ id: 'aster' })];
  const repeatRules = [buildRepeatRule({ weekdays: [0], startDate: '2027-01-31' })];
  return getEntryDefaults(buildDataset({ venues, repeatRules, appointments }), now);
}

describe('getEntryDefaults', () => {
  it.each(['2027-01-31T20:00', '2027-02-01T02:30', '2027-02-01T05:00'])(
    'uses the start date and venue of the overnight shift at %s',
    (now) => {
      expect(getDefaultsAt(now, [LAST_JANUARY_SHIFT])).toMatchObject({
        date: '2027-01-31',
        venueId: 'lumen',
      });
    },
  );

  it.each([
    ['2027-01-31T19:59', '2027-01-31'],
    ['2027-02-01T05:01', '2027-02-01'],
  ])('uses today and no venue at %s', (now, date) => {
    expect(getDefaultsAt(now, [LAST_JANUARY_SHIFT])).toEqual({ date });
  });

  it.each<[string, Partial<Appointment>]>([
    ['a cancelled shift', { status: 'cancelled' }],
    ['time off', { type: 'off' }],
    ['a shift that ended before midnight', { endAt: '2027-01-31T23:30' }],
  ])('ignores %s', (_, overrides) => {
    expect(getDefaultsAt('2027-02-01T01:00', [{ ...LAST_JANUARY_SHIFT, ...overrides }]).date).toBe(
      '2027-02-01',
    );
  });

  it('follows an occurrence of a series', () => {
    const series = { ...LAST_JANUARY_SHIFT, repeatRuleId: 'rule-1' };
    expect(getDefaultsAt('2027-02-15T01:00', [series]).date).toBe('2027-02-14');
  });

  it('prefers the shift to a later overnight appointment', () => {
    const after = buildAppointment({
      id: 'after',
      type: 'after',
      startAt: '2027-01-31T23:30',
      endAt: '2027-02-01T03:00',
      venueId: 'aster',
    });
    expect(getDefaultsAt('2027-02-01T02:30', [LAST_JANUARY_SHIFT, after]).venueId).toBe('lumen');
  });

  it('uses the only active venue outside an appointment', () => {
    expect(getEntryDefaults(buildDataset({ venues: [buildVenue()] }), '2027-02-05T09:00').venueId).toBe(
      'venue-1',
    );
  });
});
