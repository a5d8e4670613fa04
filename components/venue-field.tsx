import type { ReactElement } from 'react';

import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useVenue } from '@/hooks/use-venues';

import { VenuePickerSheet } from './pickers/venue-picker-sheet';
import { ListRow } from './ui/list-row';

interface VenueFieldProps {
  venueId: string | undefined;
  onChange: (venueId: string | undefined) => void;
}

/** A form row, for a `ListCard`, that opens the venue picker. */
export function VenueField({ venueId, onChange }: VenueFieldProps): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const { openPicker } = useOverlays();
  const venue = useVenue(venueId);
  return (
    <ListRow
      variant="field"
      icon="map-marker-outline"
      iconColor={venue?.colour}
      title={t('venues.venue')}
      value={venue ? formatPrivateText(venue.name) : t('common.none')}
      onPress={() => openPicker(<VenuePickerSheet venueId={venue?.id} onSelect={onChange} />)}
    />
  );
}
