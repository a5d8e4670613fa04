import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { findHourlyRate } from '@/lib/domain/hourly-rates';
import { toHundredths } from '@/lib/domain/money';
import type { Venue } from '@/lib/domain/records';
import { formatPayPeriod } from '@/lib/format/pay-text';

export function VenueRow({ venue }: { venue: Venue }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { t, formatAmount, formatPrivateText } = formatter;
  const rate = findHourlyRate(venue, useToday());
  const payDetails = [
    rate && t('pay.rates.perHour', { amount: formatAmount(toHundredths(rate.amount)) }),
    venue.payPeriod && formatPayPeriod(formatter, venue.payPeriod),
  ];
  return (
    <ListRow
      icon={venue.archived ? 'archive-outline' : 'map-marker-outline'}
      iconColor={venue.colour}
      title={formatPrivateText(venue.name)}
      subtitle={payDetails.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
    />
  );
}
