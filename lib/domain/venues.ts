import { z } from 'zod';

import { HUE_NAMES, type HueName } from '@/constants/appearance';

import { listRecords } from './collection';
import type { Dataset } from './dataset';
import { nameSchema } from './field-schemas';
import type { Venue } from './records';

export const venueFormSchema = z.object({ name: nameSchema, colour: z.enum(HUE_NAMES) });
export type VenueFormValues = z.infer<typeof venueFormSchema>;

/** Lists the active venues, then the archived ones, each by name. */
export function listVenues({ venues }: Pick<Dataset, 'venues'>): Venue[] {
  return listRecords(venues).sort(
    (first, second) =>
      Number(first.archived) - Number(second.archived) || first.name.localeCompare(second.name),
  );
}

/** Returns the venue that a new record starts with: the only active one, if there is exactly one. */
export function getDefaultVenueId({ venues }: Pick<Dataset, 'venues'>): string | undefined {
  const activeVenues = listRecords(venues).filter((venue) => !venue.archived);
  return activeVenues.length === 1 ? activeVenues[0].id : undefined;
}

/** Returns a colour that no venue has, for as long as there is one. */
export function suggestVenueColour({ venues }: Pick<Dataset, 'venues'>): HueName {
  const usedColours = listRecords(venues).map((venue) => venue.colour);
  return HUE_NAMES.find((hue) => !usedColours.includes(hue)) ?? HUE_NAMES[0];
}

/** A record without a venue can belong to any. */
export function isAtOtherVenue(venueId: string | undefined, otherVenueId: string | undefined): boolean {
  return venueId !== undefined && otherVenueId !== undefined && venueId !== otherVenueId;
}
