import type { ReactElement } from 'react';

import { VenueFormSheet } from '@/components/venue-form-sheet';
import type { SheetParams } from '@/constants/routes';
import { useVenue } from '@/hooks/use-venues';

export function VenueEditorSheet({ venueId }: SheetParams['VenueEditor']): ReactElement {
  return <VenueFormSheet venue={useVenue(venueId)} />;
}
