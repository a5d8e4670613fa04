import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatter, useIsPremium } from '@/hooks/use-app-store';
import { useVenues } from '@/hooks/use-venues';

export function WorkSection(): ReactElement {
  const navigation = useNavigation();
  const { t } = useFormatter();
  const isPremium = useIsPremium();
  const activeVenueCount = useVenues().filter((venue) => !venue.archived).length;
  return (
    <Section title={t('venues.workSection')}>
      <ListCard>
        <ListRow
          icon="map-marker-outline"
          iconColor="teal"
          title={t('venues.title')}
          value={activeVenueCount === 0 ? t('common.none') : String(activeVenueCount)}
          onPress={() => navigation.navigate('Venues')}
        />
        <ListRow
          icon="receipt-text-outline"
          iconColor="teal"
          title={t('pay.title')}
          accessibilityLabel={isPremium ? undefined : `${t('pay.title')}, ${t('common.premium')}`}
          trailing={!isPremium && <Icon name="crown" size={18} color="warning" />}
          onPress={() => navigation.navigate('PayStatement')}
        />
      </ListCard>
    </Section>
  );
}
