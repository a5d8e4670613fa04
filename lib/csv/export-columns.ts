import { getDatePart, getTimePart, padTwoDigits } from '@/lib/domain/dates';
import type {
  Appointment,
  Birthday,
  Client,
  Deduction,
  EarningEntry,
  RepeatRule,
  Venue,
} from '@/lib/domain/records';

import { formatList } from './cell-text';

export type Cell = string | number | boolean | undefined;

export interface ExportContext {
  currency: string;
  clients: Map<string | undefined, Client>;
  venues: Map<string | undefined, Venue>;
  repeatRules: Map<string | undefined, RepeatRule>;
}

/** Maps each header to the function that gives its cell. docs/csv.md describes the columns. */
export type Columns<Item> = Record<string, (record: Item, context: ExportContext) => Cell>;

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Without a year, ISO 8601 writes `--MM-DD`. */
function formatBirthday({ year, month, day }: Birthday): string {
  return `${year ?? '-'}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

function createRuleColumn(getCell: (rule: RepeatRule) => Cell): Columns<Appointment>[string] {
  return ({ repeatRuleId }, { repeatRules }) => {
    const rule = repeatRules.get(repeatRuleId);
    return rule && getCell(rule);
  };
}

const CLIENT_LINK_COLUMNS: Columns<{ clientId?: string }> = {
  client_id: ({ clientId }) => clientId,
  client_name: ({ clientId }, { clients }) => clients.get(clientId)?.name,
};

const VENUE_LINK_COLUMNS: Columns<{ venueId?: string }> = {
  venue_id: ({ venueId }) => venueId,
  venue_name: ({ venueId }, { venues }) => venues.get(venueId)?.name,
};

export const APPOINTMENT_COLUMNS: Columns<Appointment> = {
  id: ({ id }) => id,
  type: ({ type }) => type,
  start_date: ({ startAt }) => getDatePart(startAt),
  start_time: ({ startAt }) => getTimePart(startAt),
  end_date: ({ endAt }) => getDatePart(endAt),
  end_time: ({ endAt }) => getTimePart(endAt),
  status: ({ status }) => status,
  ...CLIENT_LINK_COLUMNS,
  ...VENUE_LINK_COLUMNS,
  repeat_weekdays: createRuleColumn(({ weekdays }) =>
    formatList(WEEKDAY_NAMES.filter((_name, weekday) => weekdays.includes(weekday))),
  ),
  repeat_interval_weeks: createRuleColumn(({ intervalWeeks }) => intervalWeeks ?? 1),
  repeat_from: createRuleColumn(({ startDate }) => startDate),
  repeat_until: createRuleColumn(({ untilDate }) => untilDate),
  repeat_except: createRuleColumn(({ exceptions }) => formatList([...exceptions].sort())),
  reminder_minutes: ({ reminderMinutes }) => reminderMinutes,
  note: ({ note }) => note,
  created_at: ({ createdAt }) => createdAt,
  updated_at: ({ updatedAt }) => updatedAt,
};

export const CLIENT_COLUMNS: Columns<Client> = {
  id: ({ id }) => id,
  name: ({ name }) => name,
  phonetic_name: ({ phoneticName }) => phoneticName,
  birthday: ({ birthday }) => birthday && formatBirthday(birthday),
  phone_number: ({ phoneNumber }) => phoneNumber,
  drinks: ({ drinks }) => formatList(drinks),
  topics: ({ topics }) => formatList(topics),
  warning_note: ({ warningNote }) => warningNote,
  last_contact_at: ({ lastContactAt }) => lastContactAt,
  created_at: ({ createdAt }) => createdAt,
};

const MONEY_COLUMNS: Columns<EarningEntry | Deduction> = {
  id: ({ id }) => id,
  date: ({ date }) => date,
  kind: ({ kind }) => kind,
  amount: ({ amount }) => amount,
  currency: (_record, { currency }) => currency,
  ...VENUE_LINK_COLUMNS,
};

export const EARNING_COLUMNS: Columns<EarningEntry> = {
  ...MONEY_COLUMNS,
  ...CLIENT_LINK_COLUMNS,
  appointment_id: ({ appointmentId }) => appointmentId,
  payout_status: ({ payoutStatus }) => payoutStatus,
  note: ({ note }) => note,
  created_at: ({ createdAt }) => createdAt,
};

export const DEDUCTION_COLUMNS: Columns<Deduction> = { ...MONEY_COLUMNS, note: ({ note }) => note };

export const VENUE_COLUMNS: Columns<Venue> = {
  id: ({ id }) => id,
  name: ({ name }) => name,
  colour: ({ colour }) => colour,
  archived: ({ archived }) => archived,
  hourly_rates: ({ hourlyRates = [] }) =>
    formatList(hourlyRates.map(({ effectiveDate, amount }) => `${effectiveDate}: ${amount}`).sort()),
  currency: (_venue, { currency }) => currency,
  pay_period: ({ payPeriod }) => payPeriod?.kind,
  pay_period_start_weekday: ({ payPeriod }) =>
    payPeriod?.kind === 'weekly' ? WEEKDAY_NAMES[payPeriod.startWeekday] : undefined,
  pay_period_closing_day: ({ payPeriod }) =>
    payPeriod?.kind === 'monthly' ? payPeriod.closingDay : undefined,
  sales_are_own_income: ({ salesAreOwnIncome = false }) => salesAreOwnIncome,
};
