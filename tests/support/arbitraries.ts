import fc from 'fast-check';

import { APPOINTMENT_TYPES, DEDUCTION_KINDS } from '@/constants/record-kinds';
import { createDefaultSettings, type Snapshot } from '@/lib/domain/dataset';
import { fromDayNumber } from '@/lib/domain/dates';
import { fromHundredths } from '@/lib/domain/money';
import type { Client } from '@/lib/domain/records';

import * as builders from './builders';

const SPECIAL_CHARACTERS = [...'"\',;、\n\t=+-@\\ 07森𠮷'];

/** Trimmed text that is dense in the characters which JSON, CSV and spreadsheets treat specially. */
const textArbitrary = fc
  .string({
    unit: fc.oneof(
      { arbitrary: fc.constantFrom(...SPECIAL_CHARACTERS), weight: 3 },
      { arbitrary: fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }), weight: 1 },
    ),
    maxLength: 10,
  })
  .map((text) => text.trim())
  .filter((text) => text !== '');

const dateArbitrary = fc.integer({ min: 0, max: 30_000 }).map(fromDayNumber);
const amountArbitrary = fc.integer({ min: 1, max: 99_999_999_999 }).map(fromHundredths);

const birthdayArbitrary = fc.tuple(dateArbitrary, fc.boolean()).map(([date, hasYear]) => {
  const [year, month, day] = date.split('-').map(Number);
  return hasYear ? { year, month, day } : { month, day };
});

export const clientArbitrary: fc.Arbitrary<Client> = fc
  .record(
    {
      name: textArbitrary,
      phoneticName: textArbitrary,
      phoneNumber: textArbitrary,
      warningNote: textArbitrary,
      birthday: birthdayArbitrary,
      drinks: fc.array(textArbitrary, { maxLength: 4 }),
      topics: fc.array(textArbitrary, { maxLength: 4 }),
    },
    { requiredKeys: ['name'] },
  )
  .map(builders.buildClient);

/** One record of each kind, linked to each other. */
const recordGroupArbitrary = fc.record({
  client: clientArbitrary,
  text: textArbitrary,
  date: dateArbitrary,
  amount: amountArbitrary,
  type: fc.constantFrom(...APPOINTMENT_TYPES),
  deductionKind: fc.constantFrom(...DEDUCTION_KINDS),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
});

export const snapshotArbitrary: fc.Arbitrary<Snapshot> = fc.array(recordGroupArbitrary).map((values) => {
  const groups = values.map((value, index) => ({ ...value, id: String(index), month: `${2000 + index}-01` }));
  return {
    settings: createDefaultSettings('JPY'),
    clients: groups.map(({ id, client }) => ({ ...client, id })),
    venues: groups.map(({ id, text, date, amount }) =>
      builders.buildVenue({ id, name: text, hourlyRates: [{ effectiveDate: date, amount }] }),
    ),
    repeatRules: groups.map(({ id, weekdays, date }) =>
      builders.buildRepeatRule({ id, weekdays, exceptions: [date] }),
    ),
    appointments: groups.map(({ id, type, text }) =>
      builders.buildAppointment({ id, type, note: text, clientId: id, venueId: id, repeatRuleId: id }),
    ),
    memos: groups.map(({ id, text }) => builders.buildMemo({ id, text, clientId: id })),
    visits: groups.map(({ id, amount }) => builders.buildVisit({ id, spent: amount, clientId: id })),
    earnings: groups.map(({ id, date, amount, text }) =>
      builders.buildEarningEntry({ id, date, amount, note: text, venueId: id }),
    ),
    deductions: groups.map(({ id, date, amount, deductionKind }) =>
      builders.buildDeduction({ id, date, amount, kind: deductionKind }),
    ),
    goals: groups.map(({ month, amount }) => ({ id: month, month, amount })),
  };
});
