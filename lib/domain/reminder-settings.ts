import { z } from 'zod';

import { settingsSchema } from './settings';

export type DayCountSetting = 'birthdayLeadDays' | 'noContactDays';

/** Returns a schema that turns typed digits, full-width ones included, into a valid value of `setting`. */
export function createDayCountFormSchema(
  setting: DayCountSetting,
): z.ZodType<{ dayCount: number }, { dayCount: string }> {
  const issue = `reminders.${setting}.outOfRange`;
  return z.object({
    dayCount: z
      .string()
      .trim()
      .regex(/^[0-9０-９]{1,3}$/, issue)
      .transform((text) => Number(text.normalize('NFKC')))
      .refine((dayCount) => settingsSchema.shape[setting].safeParse(dayCount).success, issue),
  });
}
