export const FREE_CLIENT_LIMIT = 10;
export const FREE_VENUE_LIMIT = 1;

/** Text limits count Unicode code points. */
export const MAX_NAME_LENGTH = 60;
export const MAX_PHONE_NUMBER_LENGTH = 40;
export const MAX_TAG_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TAG_COUNT = 100;

export const MAX_INTERVAL_WEEKS = 8;
export const REMINDER_MINUTE_OPTIONS = [15, 60, 1440] as const;
export const LOCK_TIMEOUT_SECOND_OPTIONS = [0, 60, 300] as const;
export const BIRTHDAY_LEAD_DAY_RANGE = { min: 0, max: 30 } as const;
export const NO_CONTACT_DAY_RANGE = { min: 7, max: 365 } as const;
