import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { findHourlyRate, listHourlyRates } from '@/lib/domain/hourly-rates';
import { toHundredths } from '@/lib/domain/money';
import type { Venue } from '@/lib/domain/records';

export function HourlyRateSection({ venue }: { venue: Venue }): ReactElement {
  const { t, formatAmount, formatDateWithYear } = useFormatter();
  const { openSheet } = useOverlays();
  const currentRate = findHourlyRate(venue, useToday());
  return (
    <Section title={t('pay.rates.title')}>
      <ListCard>
        {listHourlyRates(venue).map((rate) => (
          <ListRow
            key={rate.effectiveDate}
            icon="clock-outline"
            iconColor={rate === currentRate ? 'teal' : 'muted'}
            title={t('pay.rates.perHour', { amount: formatAmount(toHundredths(rate.amount)) })}
            subtitle={t('pay.rates.from', { date: formatDateWithYear(rate.effectiveDate) })}
            trailing={rate === currentRate && <Badge label={t('pay.rates.current')} />}
            onPress={() =>
              openSheet('HourlyRateEditor', { venueId: venue.id, effectiveDate: rate.effectiveDate })
            }
          />
        ))}
        <ListRow
          icon="plus"
          title={t('pay.rates.add')}
          titleColor="primary"
          onPress={() => openSheet('HourlyRateEditor', { venueId: venue.id })}
        />
      </ListCard>
    </Section>
  );
}
