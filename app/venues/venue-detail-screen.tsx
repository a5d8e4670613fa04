import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useVenue } from '@/hooks/use-venues';

import { HourlyRateSection } from './hourly-rate-section';
import { PaySettingsSection } from './pay-settings-section';
import { VenueRemovalButtons } from './venue-removal-buttons';

export function VenueDetailScreen({ route }: ScreenProps<'VenueDetail'>): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const { openSheet } = useOverlays();
  const venue = useVenue(route.params.venueId);

  if (!venue) {
    return (
      <Screen title={t('venues.venue')}>
        <EmptyState icon="map-marker-off-outline" message={t('venues.missing')} />
      </Screen>
    );
  }

  const editVenue = (): void => openSheet('VenueEditor', { venueId: venue.id });
  return (
    <Screen
      title={t('venues.venue')}
      actions={<IconButton icon="pencil-outline" label={t('venues.edit')} onPress={editVenue} />}
    >
      <Card className="flex-row items-center gap-3.5">
        <IconTile name="map-marker-outline" color={venue.colour} size={56} />
        <View className="flex-1 items-start gap-1">
          <Text role="heading" variant="title" className="max-w-full">
            {formatPrivateText(venue.name)}
          </Text>
          <Badge
            label={t(venue.archived ? 'venues.archived' : 'venues.active')}
            color={venue.archived ? 'muted' : 'success'}
          />
        </View>
      </Card>
      <PaySettingsSection venue={venue} />
      <HourlyRateSection venue={venue} />
      <VenueRemovalButtons venue={venue} />
    </Screen>
  );
}
