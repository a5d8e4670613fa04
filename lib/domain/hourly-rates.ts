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
export function listOtherHourlyRates(venue: Venue, effectiveDate: string | undefined): HourlyRate[] {
  return listHourlyRates(venue).filter((rate) => rate.effectiveDate !== effectiveDate);
}
