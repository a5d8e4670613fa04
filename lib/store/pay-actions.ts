import { putRecord, removeRecord } from '@/lib/domain/change';
import type { DeductionValues } from '@/lib/domain/deductions';
import { type HourlyRate, listOtherHourlyRates } from '@/lib/domain/hourly-rates';

import type { AppStore, CommitResult } from './app-store';
import { updateVenue } from './venue-actions';

/** Replaces the deduction `deductionId`, or creates one when it is undefined. */
export function saveDeduction(
  store: AppStore,
  deductionId: string | undefined,
  values: DeductionValues,
): Promise<CommitResult> {
  return store.commit((_dataset, { createId }) => [
    putRecord('deductions', { ...values, id: deductionId ?? createId() }),
  ]);
}

export function deleteDeduction(store: AppStore, deductionId: string): Promise<CommitResult> {
  return store.commit(() => [removeRecord('deductions', deductionId)]);
}

/** Adds `rate`, in place of the rate that took effect on `replacedDate` if that is given. */
export function saveHourlyRate(
  store: AppStore,
  venueId: string,
  rate: HourlyRate,
  replacedDate: string | undefined,
): Promise<CommitResult> {
  return updateVenue(store, venueId, (venue) => ({
    hourlyRates: [...listOtherHourlyRates(venue, replacedDate), rate],
  }));
}

export function deleteHourlyRate(
  store: AppStore,
  venueId: string,
  effectiveDate: string,
): Promise<CommitResult> {
  return updateVenue(store, venueId, (venue) => ({
    hourlyRates: listOtherHourlyRates(venue, effectiveDate),
  }));
}
