import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-app-store';
import { useVenues } from '@/hooks/use-venues';

interface VenueChipsProps {
  venueId: string | undefined;
  onSelect: (venueId: string | undefined) => void;
}

/** Chooses whose statement shows. Renders nothing for someone who has no venue. */
export function VenueChips({ venueId, onSelect }: VenueChipsProps): ReactElement | null {
  const { t, formatPrivateText } = useFormatter();
  const venues = useVenues();
  if (venues.length === 0) return null;
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('venues.venue')}
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter -mb-1"
      contentContainerClassName="gap-2 px-gutter"
    >
      {venues.map((venue) => (
        <Chip
          key={venue.id}
          icon={venue.archived ? 'archive-outline' : 'map-marker'}
          iconColor={venue.colour}
          label={formatPrivateText(venue.name)}
          isSelected={venue.id === venueId}
          onPress={() => onSelect(venue.id)}
        />
      ))}
      <Chip label={t('venues.none')} isSelected={venueId === undefined} onPress={() => onSelect(undefined)} />
    </ScrollView>
  );
}
