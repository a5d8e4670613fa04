import { z } from 'zod';

import { createOptionalAmountInputSchema } from './amount-input';
import { joinDateTime } from './dates';
import { dateSchema, idSchema, timeSchema } from './field-schemas';
import type { Visit } from './records';

/** The fields of a visit that the user edits. */
export type VisitDetails = Pick<Visit, 'at' | 'venueId' | 'spent'>;

export interface VisitFormValues {
  date: string;
  time: string;
  venueId?: string;
  spent: string;
}

/** A visit may be dated any day up to `today`. */
export function createVisitFormSchema(
  today: string,
  decimalSeparator: '.' | ',',
): z.ZodType<VisitDetails, VisitFormValues> {
  return z
    .object({
      date: dateSchema.refine((date) => date <= today, 'clients.validation.visitInFuture'),
      time: timeSchema,
      venueId: idSchema.optional(),
      spent: createOptionalAmountInputSchema(decimalSeparator),
    })
    .transform(({ date, time, venueId, spent }) => ({ at: joinDateTime(date, time), venueId, spent }));
}
