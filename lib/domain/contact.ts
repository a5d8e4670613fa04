import { memoizeByIdentity } from './collection';
import { toDayNumber, toLocalDate } from './dates';
import type { Client } from './records';

/** Returns the instant of the last contact, or of the client's creation when there has been none. */
export function getContactBaseline(client: Client): string {
  return client.lastContactAt ?? client.createdAt;
}

const getBaselineDayNumber = memoizeByIdentity((client: Client) =>
  toDayNumber(toLocalDate(new Date(getContactBaseline(client)))),
);

/** Counts calendar days from `getContactBaseline` to `today`. The count is never negative. */
export function countDaysSinceContact(client: Client, today: string): number {
  return Math.max(0, toDayNumber(today) - getBaselineDayNumber(client));
}

export function isContactOverdue(client: Client, today: string, noContactDays: number): boolean {
  return countDaysSinceContact(client, today) >= noContactDays;
}

/** Clears `nextNoContactReminderAt`, which the next reminder refill recalculates. */
export function markContacted(client: Client, now: Date): Client {
  return { ...client, lastContactAt: now.toISOString(), nextNoContactReminderAt: undefined };
}
