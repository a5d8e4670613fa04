import { z } from 'zod';

import { EARNING_KINDS } from '@/constants/record-kinds';

import { createAmountInputSchema } from './amount-input';
import { dateSchema, idSchema, noteSchema } from './field-schemas';
import type { DecimalSeparator } from './money';

const entryFieldsSchema = z.object({
  date: dateSchema,
  kind: z.enum(EARNING_KINDS),
  amount: z.string(),
  venueId: idSchema.optional(),
  clientId: idSchema.optional(),
  /** The form keeps it for every kind, and only a commission stores it. */
  payoutStatus: z.enum(['pending', 'paid']),
  note: noteSchema,
});

/** `amount` is typed text before validation and a stored amount after it. */
export type EntryFields = z.infer<typeof entryFieldsSchema>;

export interface GoalFields {
  amount: string;
}

export function createEntryFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<EntryFields, EntryFields> {
  return entryFieldsSchema.extend({ amount: createAmountInputSchema(decimalSeparator) });
}

export function createGoalFormSchema(decimalSeparator: DecimalSeparator): z.ZodType<GoalFields, GoalFields> {
  return z.object({
    amount: createAmountInputSchema(decimalSeparator).refine(
      (amount) => amount !== '0.00',
      'amount.zeroGoal',
    ),
  });
}
