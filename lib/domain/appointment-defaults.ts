import { APPOINTMENT_TYPES, type AppointmentType } from '@/constants/record-kinds';

import type { AppointmentDraft } from './appointment-draft';
import { type Collection, findRecord, memoizeByIdentity, type Shard } from './collection';
import type { Dataset } from './dataset';
import { getTimePart } from './dates';
import type { Appointment } from './records';
import { getDefaultVenueId } from './venues';

type TypeDefaults = Pick<AppointmentDraft, 'startTime' | 'endTime' | 'venueId' | 'reminderMinutes'>;

/** Used until the first appointment of a type is saved. */
const INITIAL_TIMES: Record<AppointmentType, [startTime: string, endTime: string]> = {
  shift: ['20:00', '02:00'],
  reservation: ['21:00', '22:00'],
  dohan: ['18:00', '20:00'],
  after: ['02:00', '04:00'],
  visit: ['21:00', '22:00'],
  call: ['17:00', '17:15'],
  meeting: ['15:00', '16:00'],
  event: ['19:00', '22:00'],
  beauty: ['14:00', '15:00'],
  training: ['14:00', '16:00'],
  off: ['00:00', '00:00'],
  personal_errand: ['13:00', '14:00'],
  delivery: ['13:00', '14:00'],
  other: ['12:00', '13:00'],
};
const TYPES_WITH_DEFAULT_VENUE: readonly AppointmentType[] = [
  'shift',
  'reservation',
  'dohan',
  'visit',
  'event',
];
const INITIAL_SUGGESTED_TYPES: readonly AppointmentType[] = [
  'shift',
  'reservation',
  'dohan',
  'after',
  'beauty',
];

/**
 * Sorts by the time of the last save. Completing or cancelling does not count as a save, so that the actual
 * end of one night does not replace the planned times of its series.
 */
function getRecencyKey({ status, createdAt, updatedAt, startAt }: Appointment): string {
  return status === 'planned' ? `${updatedAt}/1/${startAt}` : `${createdAt}/0/${startAt}`;
}

function selectLatestOfEachType(appointments: readonly Appointment[]): Appointment[] {
  const latestByType = new Map<AppointmentType, Appointment>();
  for (const appointment of appointments) {
    const latest = latestByType.get(appointment.type);
    if (!latest || getRecencyKey(appointment) > getRecencyKey(latest))
      latestByType.set(appointment.type, appointment);
  }
  return [...latestByType.values()];
}

const selectLatestInShard = memoizeByIdentity((shard: Shard<Appointment>) => selectLatestOfEachType(shard));

/** Lists the last saved appointment of each type, most recent first. */
const listLatestAppointments = memoizeByIdentity((appointments: Collection<Appointment>) =>
  selectLatestOfEachType(appointments.flatMap(selectLatestInShard)).sort((first, second) =>
    getRecencyKey(first) < getRecencyKey(second) ? 1 : -1,
  ),
);

/** Lists the types offered without opening the full list: the recently used ones, in their fixed order. */
export function listSuggestedTypes(dataset: Dataset): AppointmentType[] {
  const recentTypes = listLatestAppointments(dataset.appointments).map(({ type }) => type);
  const rankedTypes = [...new Set([getDefaultType(dataset), ...recentTypes, ...INITIAL_SUGGESTED_TYPES])];
  const suggestedTypes = rankedTypes.slice(0, INITIAL_SUGGESTED_TYPES.length);
  return APPOINTMENT_TYPES.filter((type) => suggestedTypes.includes(type));
}

/** Returns `shift`, except for a user who has appointments and no shifts: then the last used type. */
function getDefaultType(dataset: Dataset): AppointmentType {
  const recentTypes = listLatestAppointments(dataset.appointments).map(({ type }) => type);
  return recentTypes.length === 0 || recentTypes.includes('shift') ? 'shift' : recentTypes[0];
}

/** Returns `reservation`, except for a user who works no shifts: then the type last booked with a client. */
function getClientBookingType(dataset: Dataset): AppointmentType {
  if (getDefaultType(dataset) === 'shift') return 'reservation';
  const latest = listLatestAppointments(dataset.appointments).find(({ clientId }) => clientId !== undefined);
  return latest?.type ?? 'reservation';
}

/** Returns the times, venue and reminder of the last saved appointment of `type`. */
export function getTypeDefaults(dataset: Dataset, type: AppointmentType): TypeDefaults {
  const latest = listLatestAppointments(dataset.appointments).find(
    (appointment) => appointment.type === type,
  );
  const [startTime, endTime] = latest
    ? [getTimePart(latest.startAt), getTimePart(latest.endAt)]
    : INITIAL_TIMES[type];
  const latestVenue = findRecord(dataset.venues, latest?.venueId);
  const fallbackVenueId = TYPES_WITH_DEFAULT_VENUE.includes(type) ? getDefaultVenueId(dataset) : undefined;
  const venueId = latestVenue && !latestVenue.archived ? latestVenue.id : fallbackVenueId;
  return { startTime, endTime, venueId: venueId ?? null, reminderMinutes: latest?.reminderMinutes ?? null };
}

/** With `clientId`, the draft is a booking for that client. */
export function createNewDraft(dataset: Dataset, date: string, clientId?: string): AppointmentDraft {
  const type = clientId === undefined ? getDefaultType(dataset) : getClientBookingType(dataset);
  return {
    type,
    date,
    ...getTypeDefaults(dataset, type),
    clientId: clientId ?? null,
    note: '',
    status: 'planned',
    weekdays: [],
    intervalWeeks: 1,
    untilDate: null,
  };
}
