import type { AppointmentDraft } from '@/lib/domain/appointment-draft';
import type { Appointment, RepeatRule } from '@/lib/domain/records';

import { buildAppointment, buildRepeatRule } from './builders';

/** The editor's values for the shift of `buildAppointment`. */
export function buildDraft(overrides: Partial<AppointmentDraft> = {}): AppointmentDraft {
  return {
    type: 'shift',
    date: '2027-02-05',
    startTime: '20:00',
    endTime: '02:00',
    clientId: null,
    venueId: null,
    reminderMinutes: null,
    note: '',
    status: 'planned',
    weekdays: [],
    intervalWeeks: 1,
    untilDate: null,
    ...overrides,
  };
}

/** A shift with the id `series`, from 20:00 to 23:00 every Monday from 1 February 2027. */
export function buildSeries(
  rule: Partial<RepeatRule> = {},
  appointment: Partial<Appointment> = {},
): { appointments: Appointment[]; repeatRules: RepeatRule[] } {
  const times = { startAt: '2027-02-01T20:00', endAt: '2027-02-01T23:00' };
  return {
    appointments: [buildAppointment({ id: 'series', repeatRuleId: 'rule-1', ...times, ...appointment })],
    repeatRules: [buildRepeatRule(rule)],
  };
}
