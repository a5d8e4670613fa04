import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useIsAtVenueLimit, useVenues } from '@/hooks/use-venues';

import { VenueRow } from './venue-row';

export function VenuesScreen(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const isAtLimit = useIsAtVenueLimit();
  const venues = useVenues();
  const activeVenues = venues.filter((venue) => !venue.archived);
  const archivedVenues = venues.filter((venue) => venue.archived);

  function addVenue(): void {
    if (isAtLimit) openSheet('Paywall', { reason: 'venueLimit' });
    else openSheet('VenueEditor', {});
  }

  return (
    <Screen
      title={t('venues.title')}
      actions={<IconButton icon="plus" variant="filled" label={t('venues.add')} onPress={addVenue} />}
    >
      {activeVenues.length === 0 ? (
        <EmptyState
          icon="map-marker-outline"
          title={t('venues.emptyTitle')}
          message={t('venues.emptyMessage')}
        >
          <Button size="inline" icon="plus" label={t('venues.new')} onPress={addVenue} />
        </EmptyState>
      ) : (
        <ListCard>
          {activeVenues.map((venue) => (
            <VenueRow key={venue.id} venue={venue} />
          ))}
        </ListCard>
      )}
      {isAtLimit && <Notice icon="crown-outline" message={t('venues.freeLimit')} />}
      {archivedVenues.length > 0 && (
        <Section title={t('venues.archived')}>
          <ListCard>
            {archivedVenues.map((venue) => (
              <VenueRow key={venue.id} venue={venue} />
            ))}
          </ListCard>
          <Text variant="detail" color="muted">
            {t('venues.archivedHint')}
          </Text>
        </Section>
      )}
    </Screen>
  );
}
