import { z } from 'zod';

import { EARNING_KINDS } from '@/constants/record-kinds';

import { createAmountInputSchema, toAmountInput } from './amount-input';
import { dateSchema, idSchema, noteSchema } from './field-schemas';
import type { DecimalSeparator } from './money';
import type { EarningEntry } from './records';

const entryFieldsSchema = z.object({
  date: dateSchema,
  kind: z.enum(EARNING_KINDS),
  amount: z.string(),
  /** Null means none: react-hook-form reads undefined as the default value. */
  venueId: idSchema.nullish(),
  clientId: idSchema.nullish(),
  /** The form keeps it for every kind, and only a commission stores it. */
  payoutStatus: z.enum(['pending', 'paid']),
  note: noteSchema,
});

/** `amount` is typed text before validation and a stored amount after it. */
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export type EntryDraft = Pick<EarningEntry, 'date'> & Partial<EarningEntry>;

export interface GoalFields {
  amount: string;
}

export function createEntryFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<EntryFields, EntryFields> {
  return entryFieldsSchema.extend({ amount: createAmountInputSchema(decimalSeparator) });
}

/** Returns the form's initial values for a stored entry, or for the defaults of a new one. */
export function createEntryFields(entry: EntryDraft, decimalSeparator: DecimalSeparator): EntryFields {
  const {
    date,
    kind = 'sales',
    amount,
    venueId = null,
    clientId = null,
    payoutStatus = 'pending',
    note = '',
  } = entry;
  return {
    date,
    kind,
    amount: toAmountInput(amount, decimalSeparator),
    venueId,
    clientId,
    payoutStatus,
    note,
  };
}

export function createGoalFormSchema(decimalSeparator: DecimalSeparator): z.ZodType<GoalFields, GoalFields> {
  return z.object({
    amount: createAmountInputSchema(decimalSeparator).refine(
      (amount) => amount !== '0.00',
      'amount.zeroGoal',
    ),
  });
}
