import { useMemo } from 'react';

import { findRecord } from '@/lib/domain/collection';
import { countFreeSlots } from '@/lib/domain/free-limits';
import type { Venue } from '@/lib/domain/records';
import { listVenues } from '@/lib/domain/venues';
import { selectIsPremium } from '@/lib/store/app-state';

import { useAppState } from './use-app-store';

/** Returns the active venues, then the archived ones, each by name. */
export function useVenues(): Venue[] {
  const venues = useAppState((state) => state.dataset.venues);
  return useMemo(() => listVenues({ venues }), [venues]);
}

export function useVenue(venueId: string | undefined): Venue | undefined {
  return useAppState((state) => findRecord(state.dataset.venues, venueId));
}

export function useIsAtVenueLimit(): boolean {
  return useAppState((state) => !selectIsPremium(state) && countFreeSlots(state.dataset, 'venueLimit') === 0);
}
