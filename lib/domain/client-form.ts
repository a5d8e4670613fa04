import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_PHONE_NUMBER_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/constants/limits';

import { joinDate } from './dates';
import { createTextSchema, nameSchema, noteSchema } from './field-schemas';
import { type Birthday, birthdaySchema, type Client } from './records';
import { normalizeSearchText } from './search-text';

/** The fields of a client that the user edits. */
export type ClientProfile = Pick<
  Client,
  'name' | 'phoneticName' | 'phoneNumber' | 'warningNote' | 'birthday' | 'drinks' | 'topics'
>;

/** `draft` is text that was typed and not yet added to `items`. */
export interface TagInput {
  items: string[];
  draft: string;
}

export interface BirthdayInput {
  month: string;
  day: string;
  year: string;
}

export interface ClientFormValues {
  name: string;
  phoneticName: string;
  phoneNumber: string;
  warningNote: string;
  birthday: BirthdayInput;
  drinks: TagInput;
  topics: TagInput;
}

const tagSchema = createTextSchema(MAX_TAG_LENGTH);

function reportIssue(context: z.RefinementCtx, message: string): never {
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

/** Gives the items and the draft as one list, without blank or repeated tags. */
export const tagInputSchema = z
  .object({ items: z.array(z.string()), draft: z.string() })
  .transform(({ items, draft }, context): string[] => {
    const tags = new Map<string, string>();
    for (const text of [...items, draft]) {
      const tag = tagSchema.safeParse(text);
      if (!tag.success) return reportIssue(context, tag.error.issues[0].message);
      const searchText = normalizeSearchText(tag.data);
      if (searchText !== '' && !tags.has(searchText)) tags.set(searchText, tag.data);
    }
    if (tags.size > MAX_TAG_COUNT) return reportIssue(context, `validation.tooMany:${MAX_TAG_COUNT}`);
    return [...tags.values()];
  });

/** Returns undefined for blank text and NaN for anything but digits. */
function parseBirthdayPart(text: string): number | undefined {
  const digits = text.normalize('NFKC').trim();
  if (digits === '') return undefined;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

function createBirthdayInputSchema(today: string): z.ZodType<Birthday | undefined, BirthdayInput> {
  return z.object({ month: z.string(), day: z.string(), year: z.string() }).transform((input, context) => {
    const [month, day, year] = [input.month, input.day, input.year].map(parseBirthdayPart);
    if (month === undefined && day === undefined && year === undefined) return undefined;
    if (month === undefined || day === undefined)
      return reportIssue(context, 'clients.validation.birthdayIncomplete');

    const birthday = birthdaySchema.safeParse({ month, day, year });
    if (!birthday.success) {
      const isYearInvalid = birthday.error.issues.some(({ path }) => path[0] === 'year');
      return reportIssue(
        context,
        isYearInvalid ? 'clients.validation.birthYear' : 'validation.impossibleDate',
      );
    }
    if (year !== undefined && joinDate(year, month, day) > today)
      return reportIssue(context, 'clients.validation.birthdayInFuture');
    return birthday.data;
  });
}

function toOptionalText(text: string): string | undefined {
  return text === '' ? undefined : text;
}

export function createClientFormSchema(today: string): z.ZodType<ClientProfile, ClientFormValues> {
  return z.object({
    name: nameSchema,
    phoneticName: createTextSchema(MAX_NAME_LENGTH).transform(toOptionalText),
    phoneNumber: createTextSchema(MAX_PHONE_NUMBER_LENGTH).transform(toOptionalText),
    warningNote: noteSchema.transform(toOptionalText),
    birthday: createBirthdayInputSchema(today),
    drinks: tagInputSchema,
    topics: tagInputSchema,
  });
}

/** Returns blank values for an undefined `client`. */
export function toClientFormValues(client: Client | undefined): ClientFormValues {
  return {
    name: client?.name ?? '',
    phoneticName: client?.phoneticName ?? '',
    phoneNumber: client?.phoneNumber ?? '',
    warningNote: client?.warningNote ?? '',
    birthday: {
      month: String(client?.birthday?.month ?? ''),
      day: String(client?.birthday?.day ?? ''),
      year: String(client?.birthday?.year ?? ''),
    },
    drinks: { items: client?.drinks ?? [], draft: '' },
    topics: { items: client?.topics ?? [], draft: '' },
  };
}
