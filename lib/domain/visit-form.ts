import { z } from 'zod';

import { createOptionalAmountInputSchema, toAmountInput } from './amount-input';
import { getDatePart, getTimePart, joinDateTime } from './dates';
import { dateSchema, idSchema, timeSchema } from './field-schemas';
import type { DecimalSeparator } from './money';
import type { Visit } from './records';

/** The fields of a visit that the user edits. */
export type VisitDetails = Pick<Visit, 'at' | 'venueId' | 'spent'>;

interface VisitFormValues {
  date: string;
  time: string;
  /** Null for none: react-hook-form reads an undefined value as the field's default. */
  venueId: string | null;
  spent: string;
}

/** A visit may be dated any day up to `today`. */
export function createVisitFormSchema(
  today: string,
  decimalSeparator: DecimalSeparator,
): z.ZodType<VisitDetails, VisitFormValues> {
  return z
    .object({
      date: dateSchema.refine((date) => date <= today, 'clients.validation.visitInFuture'),
      time: timeSchema,
      venueId: idSchema.nullable(),
      spent: createOptionalAmountInputSchema(decimalSeparator),
    })
    .transform(({ date, time, venueId, spent }) => ({
      at: joinDateTime(date, time),
      venueId: venueId ?? undefined,
      spent,
    }));
}

export function toVisitFormValues(
  { at, venueId, spent }: VisitDetails,
  decimalSeparator: DecimalSeparator,
): VisitFormValues {
  return {
    date: getDatePart(at),
    time: getTimePart(at),
    venueId: venueId ?? null,
    spent: toAmountInput(spent, decimalSeparator),
  };
}
