import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { getPayPeriod } from '@/lib/domain/pay-periods';
import type { Venue } from '@/lib/domain/records';
import { formatPayPeriod } from '@/lib/format/pay-text';
import { updateVenue } from '@/lib/store/venue-actions';

export function PaySettingsSection({ venue }: { venue: Venue }): ReactElement {
  const store = useAppStore();
  const formatter = useFormatter();
  const { t } = formatter;
  const { openSheet } = useOverlays();
  const reportResult = useResultReport();
  const salesAreOwnIncome = venue.salesAreOwnIncome ?? false;

  async function toggleOwnSales(): Promise<void> {
    reportResult(await updateVenue(store, venue.id, () => ({ salesAreOwnIncome: !salesAreOwnIncome })));
  }

  return (
    <Section title={t('pay.settings.title')}>
      <ListCard>
        <ListRow
          icon="calendar-range"
          iconColor="blue"
          title={t('pay.period.title')}
          subtitle={formatPayPeriod(formatter, getPayPeriod(venue))}
          onPress={() => openSheet('PayPeriodEditor', { venueId: venue.id })}
        />
        <SwitchRow
          icon="cash"
          title={t('pay.settings.ownSales')}
          subtitle={t('pay.settings.ownSalesHint')}
          isSelected={salesAreOwnIncome}
          onPress={toggleOwnSales}
        />
      </ListCard>
    </Section>
  );
}
