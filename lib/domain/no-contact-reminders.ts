import { type Change, patchSettings, putRecord } from './change';
import { listRecords } from './collection';
import { getContactBaseline } from './contact';
import type { Dataset } from './dataset';
import { addDays, getDatePart, getTimePart, joinDateTime, toLocalDateTime } from './dates';
import type { Client } from './records';
import type { Settings } from './settings';

type NoContactSettings = Pick<Settings, 'noContactDays' | 'reminderTime'>;

function addDaysToDateTime(dateTime: string, dayCount: number): string {
  return joinDateTime(addDays(getDatePart(dateTime), dayCount), getTimePart(dateTime));
}

/** Returns the date-time from which `client` has gone `noContactDays` without contact. */
function getOverdueAt(client: Client, noContactDays: number): string {
  return addDaysToDateTime(toLocalDateTime(new Date(getContactBaseline(client))), noContactDays);
}

/** Returns the first `reminderTime` that is at or after `earliestAt` and later than `nowAt`. */
function findReminderTime(earliestAt: string, nowAt: string, reminderTime: string): string {
  const candidateAt = joinDateTime(getDatePart(earliestAt > nowAt ? earliestAt : nowAt), reminderTime);
  return candidateAt >= earliestAt && candidateAt > nowAt ? candidateAt : addDaysToDateTime(candidateAt, 1);
}

/**
 * Returns the first no-contact reminder of `client` after the date-time `nowAt`. A stored time that has passed
 * counts as sent, so the next one follows it by `noContactDays`.
 */
export function getNextNoContactReminderAt(
  client: Client,
  { noContactDays, reminderTime }: NoContactSettings,
  nowAt: string,
): string {
  let nextAt = client.nextNoContactReminderAt;
  if (nextAt === undefined) return findReminderTime(getOverdueAt(client, noContactDays), nowAt, reminderTime);

  while (nextAt <= nowAt) nextAt = addDaysToDateTime(nextAt, noContactDays);
  return getTimePart(nextAt) === reminderTime
    ? nextAt
    : findReminderTime(joinDateTime(getDatePart(nextAt), '00:00'), nowAt, reminderTime);
}

/** Returns the reminder that was advanced to `nextAt`, or undefined when `nextAt` is the first since contact. */
export function getPreviousNoContactReminderAt(
  client: Client,
  noContactDays: number,
  nextAt: string,
): string | undefined {
  const previousAt = addDaysToDateTime(nextAt, -noContactDays);
  const overdueDate = getDatePart(getOverdueAt(client, noContactDays));
  return getDatePart(previousAt) >= overdueDate ? previousAt : undefined;
}

/** Stores each client's next reminder time. The change is empty when all of them are current. */
export function createNoContactRefillChange({ clients, settings }: Dataset, now: Date): Change {
  const nowAt = toLocalDateTime(now);
  return listRecords(clients).flatMap((client) => {
    const nextNoContactReminderAt = getNextNoContactReminderAt(client, settings, nowAt);
    return nextNoContactReminderAt === client.nextNoContactReminderAt
      ? []
      : [putRecord('clients', { ...client, nextNoContactReminderAt })];
  });
}

/** Sets the threshold and clears every stored reminder time, which the next refill recalculates. */
export function createThresholdChange({ clients, settings }: Dataset, noContactDays: number): Change {
  if (noContactDays === settings.noContactDays) return [];
  return [
    patchSettings({ noContactDays }),
    ...listRecords(clients).map((client) =>
      putRecord('clients', { ...client, nextNoContactReminderAt: undefined }),
    ),
  ];
}
