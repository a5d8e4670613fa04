import { z } from 'zod';

import { HUE_NAMES } from '@/constants/appearance';
import {
  MAX_INTERVAL_WEEKS,
  MAX_NAME_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
  REMINDER_MINUTE_OPTIONS,
} from '@/constants/limits';
import {
  APPOINTMENT_STATUSES,
  APPOINTMENT_TYPES,
  DEDUCTION_KINDS,
  EARNING_KINDS,
} from '@/constants/record-kinds';

import { countWallClockMinutes, joinDate, LEAP_YEAR } from './dates';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  dateTimeSchema,
  idSchema,
  instantSchema,
  monthSchema,
  nameSchema,
  noteSchema,
  weekdaySchema,
} from './field-schemas';

const MAX_DURATION_MINUTES = 24 * 60;

/** With `repeatRuleId`, the appointment is a series: it supplies the times and its rule supplies the dates. */
const appointmentSchema = z
  .object({
    id: idSchema,
    type: z.enum(APPOINTMENT_TYPES),
    startAt: dateTimeSchema,
    endAt: dateTimeSchema,
    clientId: idSchema.optional(),
    venueId: idSchema.optional(),
    repeatRuleId: idSchema.optional(),
    reminderMinutes: z.literal(REMINDER_MINUTE_OPTIONS).optional(),
    note: noteSchema,
    status: z.enum(APPOINTMENT_STATUSES),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  })
  .refine(({ startAt, endAt }) => {
    const minuteCount = countWallClockMinutes(startAt, endAt);
    return minuteCount > 0 && minuteCount <= MAX_DURATION_MINUTES;
  }, 'endAt must be after startAt by at most 24 hours');
export type Appointment = z.infer<typeof appointmentSchema>;

const repeatRuleSchema = z.object({
  id: idSchema,
  weekdays: z.array(weekdaySchema).min(1).max(7),
  /** Defaults to 1. Weeks begin on Monday and count from the week of `startDate`. */
  intervalWeeks: z.int().min(1).max(MAX_INTERVAL_WEEKS).optional(),
  startDate: dateSchema,
  untilDate: dateSchema.optional(),
  exceptions: z.array(dateSchema),
});
export type RepeatRule = z.infer<typeof repeatRuleSchema>;

export const birthdaySchema = z
  .object({ month: z.int(), day: z.int(), year: z.int().min(1900).max(9999).optional() })
  .refine(
    ({ month, day, year = LEAP_YEAR }) => dateSchema.safeParse(joinDate(year, month, day)).success,
    'validation.impossibleDate',
  );
export type Birthday = z.infer<typeof birthdaySchema>;

const tagListSchema = z
  .array(createTextSchema(MAX_TAG_LENGTH).min(1))
  .max(MAX_TAG_COUNT, `validation.tooMany:${MAX_TAG_COUNT}`);

export const clientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  phoneticName: createTextSchema(MAX_NAME_LENGTH).optional(),
  phoneNumber: createTextSchema(MAX_PHONE_NUMBER_LENGTH).optional(),
  warningNote: noteSchema.optional(),
  birthday: birthdaySchema.optional(),
  drinks: tagListSchema,
  topics: tagListSchema,
  lastContactAt: instantSchema.optional(),
  nextNoContactReminderAt: dateTimeSchema.optional(),
  createdAt: instantSchema,
});
export type Client = z.infer<typeof clientSchema>;

const memoSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  at: instantSchema,
  text: noteSchema.min(1),
  appointmentId: idSchema.optional(),
});
export type Memo = z.infer<typeof memoSchema>;

const visitSchema = z.object({
  id: idSchema,
  clientId: idSchema,
  at: dateTimeSchema,
  venueId: idSchema.optional(),
  spent: amountSchema.optional(),
  appointmentId: idSchema.optional(),
});
export type Visit = z.infer<typeof visitSchema>;

const payPeriodSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('weekly'), startWeekday: weekdaySchema }),
  z.object({ kind: z.literal('twice_monthly') }),
  z.object({ kind: z.literal('monthly'), closingDay: z.int().min(1).max(31) }),
]);
export type PayPeriod = z.infer<typeof payPeriodSchema>;

const venueSchema = z.object({
  id: idSchema,
  name: nameSchema,
  colour: z.enum(HUE_NAMES),
  archived: z.boolean(),
  hourlyRates: z.array(z.object({ effectiveDate: dateSchema, amount: amountSchema })).optional(),
  payPeriod: payPeriodSchema.optional(),
  salesAreOwnIncome: z.boolean().optional(),
});
export type Venue = z.infer<typeof venueSchema>;

const earningEntrySchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    kind: z.enum(EARNING_KINDS),
    amount: amountSchema,
    venueId: idSchema.optional(),
    clientId: idSchema.optional(),
    appointmentId: idSchema.optional(),
    payoutStatus: z.enum(['pending', 'paid']).optional(),
    note: noteSchema,
    createdAt: instantSchema,
  })
  .refine(
    ({ kind, payoutStatus }) => (kind === 'commission') === (payoutStatus !== undefined),
    'payoutStatus must be set exactly when kind is "commission"',
  );
export type EarningEntry = z.infer<typeof earningEntrySchema>;

const deductionSchema = z.object({
  id: idSchema,
  date: dateSchema,
  kind: z.enum(DEDUCTION_KINDS),
  amount: amountSchema,
  venueId: idSchema.optional(),
  note: noteSchema,
});
export type Deduction = z.infer<typeof deductionSchema>;

const monthlyGoalSchema = z
  .object({ id: idSchema, month: monthSchema, amount: amountSchema.refine((amount) => amount !== '0.00') })
  .refine(({ id, month }) => id === month, 'id must equal month, so that a month has one goal');
export type MonthlyGoal = z.infer<typeof monthlyGoalSchema>;

export const RECORD_SCHEMAS = {
  venues: venueSchema,
  clients: clientSchema,
  repeatRules: repeatRuleSchema,
  appointments: appointmentSchema,
  memos: memoSchema,
  visits: visitSchema,
  earnings: earningEntrySchema,
  deductions: deductionSchema,
  goals: monthlyGoalSchema,
};

export type CollectionName = keyof typeof RECORD_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;
