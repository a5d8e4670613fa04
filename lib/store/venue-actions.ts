import { putRecord, removeRecord } from '@/lib/domain/change';
import { findRecord } from '@/lib/domain/collection';
import type { Venue } from '@/lib/domain/records';
import { isReferenced } from '@/lib/domain/references';
import type { VenueFormValues } from '@/lib/domain/venues';

import type { AppStore, CommitResult } from './app-store';

/** Creates the venue `venueId`, or changes its name and colour and keeps its other fields. */
export function saveVenue(store: AppStore, venueId: string, values: VenueFormValues): Promise<CommitResult> {
  return store.commit(({ venues }) => [
    putRecord('venues', { id: venueId, archived: false, ...findRecord(venues, venueId), ...values }),
  ]);
}

/** Merges the result of `getPatch` into the latest stored venue. Does nothing when the venue is gone. */
export function updateVenue(
  store: AppStore,
  venueId: string,
  getPatch: (venue: Venue) => Partial<Omit<Venue, 'id'>>,
): Promise<CommitResult> {
  return store.commit(({ venues }) => {
    const venue = findRecord(venues, venueId);
    return venue ? [putRecord('venues', { ...venue, ...getPatch(venue) })] : [];
  });
}

export function setVenueArchived(store: AppStore, venueId: string, archived: boolean): Promise<CommitResult> {
  return updateVenue(store, venueId, () => ({ archived }));
}

/** A venue that any record refers to is archived instead, so that history keeps its name. */
export function deleteVenue(store: AppStore, venueId: string): Promise<CommitResult> {
  return store.commit((dataset) => {
    const venue = findRecord(dataset.venues, venueId);
    return venue && isReferenced(dataset, 'venues', venueId)
      ? [putRecord('venues', { ...venue, archived: true })]
      : [removeRecord('venues', venueId)];
  });
}
