import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/list-row';
import { VenueFormSheet } from '@/components/venue-form-sheet';
import { useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';
import { useIsAtVenueLimit, useVenues } from '@/hooks/use-venues';

interface VenuePickerSheetProps {
  venueId: string | undefined;
  onSelect: (venueId: string | undefined) => void;
}

/** Offers the active venues, and the selected one even when it is archived. */
export function VenuePickerSheet({ venueId, onSelect }: VenuePickerSheetProps): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const { openPicker, openSheet } = useOverlays();
  const close = useCloseLayer();
  const isAtLimit = useIsAtVenueLimit();
  const venues = useVenues().filter((venue) => !venue.archived || venue.id === venueId);

  function selectVenue(selectedVenueId: string | undefined): void {
    onSelect(selectedVenueId);
    close();
  }

  function addVenue(): void {
    if (isAtLimit) openSheet('Paywall', { reason: 'venueLimit' });
    else openPicker(<VenueFormSheet onSaved={selectVenue} />);
  }

  return (
    <Sheet
      title={t('venues.choose')}
      footer={
        <Button
          variant="secondary"
          icon={isAtLimit ? 'crown' : 'plus'}
          label={t('venues.add')}
          onPress={addVenue}
        />
      }
    >
      <ListCard>
        {venues.map((venue) => (
          <RadioRow
            key={venue.id}
            icon="map-marker-outline"
            iconColor={venue.colour}
            title={formatPrivateText(venue.name)}
            subtitle={venue.archived ? t('venues.archived') : undefined}
            isSelected={venue.id === venueId}
            onPress={() => selectVenue(venue.id)}
          />
        ))}
        <RadioRow
          icon="map-marker-off-outline"
          iconColor="muted"
          title={t('venues.none')}
          isSelected={venueId === undefined}
          onPress={() => selectVenue(undefined)}
        />
      </ListCard>
    </Sheet>
  );
}
