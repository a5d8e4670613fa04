import { FREE_CLIENT_LIMIT, FREE_VENUE_LIMIT } from '@/constants/limits';

import { countRecords, listRecords } from './collection';
import type { Dataset } from './dataset';

export type FreeLimit = 'clientLimit' | 'venueLimit';

const FREE_LIMITS: Record<FreeLimit, { maxCount: number; getCount: (dataset: Dataset) => number }> = {
  clientLimit: { maxCount: FREE_CLIENT_LIMIT, getCount: (dataset) => countRecords(dataset.clients) },
  venueLimit: {
    maxCount: FREE_VENUE_LIMIT,
    getCount: (dataset) => listRecords(dataset.venues).filter((venue) => !venue.archived).length,
  },
};

/** Returns how many more records the free tier allows under `limit`. */
export function countFreeSlots(dataset: Dataset, limit: FreeLimit): number {
  const { maxCount, getCount } = FREE_LIMITS[limit];
  return Math.max(0, maxCount - getCount(dataset));
}

/**
 * Returns the limit that `next` exceeds, if any. A count that one of `baselines` already had is allowed, so
 * records kept from a lapsed Premium stay editable.
 */
export function findExceededLimit(next: Dataset, baselines: Dataset[]): FreeLimit | undefined {
  return (Object.keys(FREE_LIMITS) as FreeLimit[]).find((limit) => {
    const { maxCount, getCount } = FREE_LIMITS[limit];
    return getCount(next) > Math.max(maxCount, ...baselines.map(getCount));
  });
}
