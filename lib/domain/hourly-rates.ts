import { z } from 'zod';

import { createAmountInputSchema } from './amount-input';
import { dateSchema } from './field-schemas';
import type { DecimalSeparator } from './money';
import { getPayPeriod, getPayPeriodRange } from './pay-periods';
import type { Venue } from './records';
import { sortByKey } from './sort-by-key';

export type HourlyRate = NonNullable<Venue['hourlyRates']>[number];

/** Lists the rates of `venue`, the latest effective date first. */
export function listHourlyRates(venue: Venue | undefined): HourlyRate[] {
  return sortByKey(venue?.hourlyRates ?? [], (rate) => rate.effectiveDate).reverse();
}

/** Returns the rate in effect on `date`, or undefined before the first one takes effect. */
export function findHourlyRate(venue: Venue | undefined, date: string): HourlyRate | undefined {
  return listHourlyRates(venue).find((rate) => rate.effectiveDate <= date);
}

/** Lists the rates of `venue` other than the one that takes effect on `effectiveDate`. */
export function listOtherHourlyRates(
  venue: Venue | undefined,
  effectiveDate: string | undefined,
): HourlyRate[] {
  return listHourlyRates(venue).filter((rate) => rate.effectiveDate !== effectiveDate);
}

/** The input `amount` is typed text. The date must differ from that of each of `otherRates`. */
export function createHourlyRateFormSchema(
  decimalSeparator: DecimalSeparator,
  otherRates: HourlyRate[],
): z.ZodType<HourlyRate, HourlyRate> {
  return z.object({
    amount: createAmountInputSchema(decimalSeparator),
    effectiveDate: dateSchema.refine(
      (date) => otherRates.every((rate) => rate.effectiveDate !== date),
      'pay.rates.duplicateDate',
    ),
  });
}

/** A first rate covers the whole current pay period. A later one starts today and leaves earlier shifts alone. */
export function suggestEffectiveDate(venue: Venue | undefined, today: string): string {
  return venue?.hourlyRates?.length ? today : getPayPeriodRange(getPayPeriod(venue), today).startDate;
}
