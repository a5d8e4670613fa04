import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/constants/limits';

/** Schemas of single values, shared by records and forms. An issue's message is a key of the locale files. */

export const idSchema = z.string().min(1).max(64);
export const dateSchema = z.iso.date();
export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);
export const timeSchema = z.iso.time({ precision: -1 });
export const dateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
export const instantSchema = z.iso.datetime();
export const weekdaySchema = z.int().min(0).max(6);

/** A decimal string from `0.00` to `999999999.99`. */
export const amountSchema = z.string().regex(/^(0|[1-9]\d{0,8})\.\d{2}$/);

/** Returns a schema for trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => text.length <= maxLength || Array.from(text).length <= maxLength, {
      error: `validation.tooLong:${maxLength}`,
    });
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'validation.nameRequired');
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
