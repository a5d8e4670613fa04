import { buildAppointment, buildDataset } from '@/tests/support/builders';
import { buildDraft, buildSeries } from '@/tests/support/calendar-builders';

import type { AppointmentDraft } from './appointment-draft';
import { findOverlap } from './overlap';

describe('findOverlap with a Friday shift from 20:00 to 02:00', () => {
  const dataset = buildDataset({ appointments: [buildAppointment()] });

  it.each<[string, Partial<AppointmentDraft>]>([
    ['a second shift', { startTime: '21:00', endTime: '23:00' }],
    [
      'an errand after midnight',
      { type: 'personal_errand', date: '2027-02-06', startTime: '01:00', endTime: '01:30' },
    ],
    ['a reservation that outlasts the shift', { type: 'reservation', startTime: '23:00', endTime: '03:00' }],
    ['a repeat that reaches it months later', { date: '2026-06-05', weekdays: [5] }],
  ])('warns of %s', (_name, overrides) => {
    expect(findOverlap(dataset, buildDraft(overrides))?.startAt).toBe('2027-02-05T20:00');
  });

  it.each<[string, Partial<AppointmentDraft>]>([
    ['an appointment that ends as it starts', { startTime: '18:00', endTime: '20:00' }],
    ['an appointment that starts as it ends', { date: '2027-02-06', startTime: '02:00', endTime: '04:00' }],
    ['a reservation inside it', { type: 'reservation', startTime: '23:00', endTime: '01:00' }],
    ['a meeting with a client inside it', { type: 'meeting', clientId: 'client-1', endTime: '21:00' }],
    ['a cancelled draft', { status: 'cancelled' }],
    ['a fortnightly repeat in the other weeks', { date: '2027-01-29', weekdays: [5], intervalWeeks: 2 }],
  ])('accepts %s', (_name, overrides) => {
    expect(findOverlap(dataset, buildDraft(overrides))).toBeUndefined();
  });

  it('ignores the appointment being edited', () => {
    const key = { appointmentId: 'appointment-1', date: '2027-02-05' };

    expect(findOverlap(dataset, buildDraft({ startTime: '19:00' }), key)).toBeUndefined();
  });
});

describe('findOverlap', () => {
  const key = { appointmentId: 'series', date: '2027-02-08' };

  it('ignores a cancelled appointment', () => {
    const dataset = buildDataset({ appointments: [buildAppointment({ status: 'cancelled' })] });

    expect(findOverlap(dataset, buildDraft())).toBeUndefined();
  });

  it('warns of two reservations at once', () => {
    const dataset = buildDataset({ appointments: [buildAppointment({ type: 'reservation' })] });

    expect(findOverlap(dataset, buildDraft({ type: 'reservation' }))?.date).toBe('2027-02-05');
  });

  it('finds the first week that two series share', () => {
    const dataset = buildDataset(buildSeries({ intervalWeeks: 8 }));

    expect(
      findOverlap(dataset, buildDraft({ date: '2027-02-08', weekdays: [1], intervalWeeks: 7 }))?.date,
    ).toBe('2027-03-29');
  });

  it('does not compare a series with itself or with its separately edited occurrences', () => {
    const { appointments, repeatRules } = buildSeries({ exceptions: ['2027-02-15'] });
    const detached = buildAppointment({ startAt: '2027-02-15T21:00', endAt: '2027-02-15T23:00' });
    const dataset = buildDataset({ appointments: [...appointments, detached], repeatRules });

    expect(findOverlap(dataset, buildDraft({ date: '2027-02-08', weekdays: [1] }), key)).toBeUndefined();
  });

  it('warns when an occurrence moves onto another of its series', () => {
    const draft = buildDraft({ date: '2027-02-15', weekdays: [1] });

    expect(findOverlap(buildDataset(buildSeries()), draft, key)?.date).toBe('2027-02-15');
  });
});
