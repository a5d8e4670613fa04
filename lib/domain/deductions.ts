import { z } from 'zod';

import { DEDUCTION_KINDS } from '@/constants/record-kinds';

import { createAmountInputSchema } from './amount-input';
import { createIndex } from './collection';
import type { Dataset } from './dataset';
import { type DateRange, getMonth, isDateInRange, listMonths } from './dates';
import { dateSchema, idSchema, noteSchema } from './field-schemas';
import type { DecimalSeparator } from './money';
import type { Deduction } from './records';
import { sortByKey } from './sort-by-key';

export type DeductionValues = Omit<Deduction, 'id'>;
type DeductionInput = Omit<DeductionValues, 'venueId'> & { venueId: string | null };

const listByMonth = createIndex((deduction: Deduction) => getMonth(deduction.date));

/** Lists the deductions dated in `range`, newest first. */
export function listDeductions({ deductions }: Dataset, range: DateRange): Deduction[] {
  const rangeDeductions = listMonths(range)
    .flatMap((month) => listByMonth(deductions, month))
    .filter((deduction) => isDateInRange(deduction.date, range));
  return sortByKey(rangeDeductions, ({ date, id }) => date + id).reverse();
}

/** The input `amount` is typed text, and the output a stored amount. */
export function createDeductionFormSchema(
  decimalSeparator: DecimalSeparator,
): z.ZodType<DeductionValues, DeductionInput> {
  return z.object({
    date: dateSchema,
    kind: z.enum(DEDUCTION_KINDS),
    amount: createAmountInputSchema(decimalSeparator),
    venueId: idSchema.nullable().transform((id) => id ?? undefined),
    note: noteSchema,
  });
}
