import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { toHundredths } from '@/lib/domain/money';
import type { EarningEntry } from '@/lib/domain/records';
import { markCommissionsPaid } from '@/lib/store/earning-actions';

import { PayoutTotals } from './payout-totals';
import { useAnalytics } from './use-analytics';
import { useEntryNames } from './use-entry-names';

interface PendingRowProps {
  entry: EarningEntry;
  onMarkPaid: () => Promise<void>;
}

function PendingRow({ entry, onMarkPaid }: PendingRowProps): ReactElement {
  const { t, formatAmount, formatDay } = useFormatter();
  const names = useEntryNames(entry);
  const amount = formatAmount(toHundredths(entry.amount));
  const day = formatDay(entry.date);
  return (
    <ListRow
      title={amount}
      subtitle={[day, names].filter(Boolean).join(' · ')}
      trailing={
        <Button
          variant="secondary"
          size="inline"
          label={t('analytics.payouts.markPaid')}
          accessibilityLabel={t('analytics.payouts.markPaidLabel', { description: `${amount}, ${day}` })}
          onPress={onMarkPaid}
        />
      }
    />
  );
}

export function PendingCommissionsSheet(period: SheetParams['PendingCommissions']): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const analytics = useAnalytics(period);
  const { pendingEntries } = analytics;

  async function markPaid(entries: EarningEntry[]): Promise<void> {
    const result = await markCommissionsPaid(
      store,
      entries.map((entry) => entry.id),
    );
    const message = t('analytics.payouts.marked', { count: entries.length });
    if (reportResult(result, { message, canUndo: true }) && entries.length === pendingEntries.length) close();
  }

  return (
    <Sheet
      isFullHeight
      title={t('analytics.payouts.pendingTitle')}
      footer={
        pendingEntries.length > 0 && (
          <Button
            icon="check-all"
            label={t('analytics.payouts.markAllPaid')}
            onPress={() => markPaid(pendingEntries)}
          />
        )
      }
    >
      {/* Also keeps the first row's button clear of the toast's Undo. */}
      <PayoutTotals analytics={analytics} />
      <Divider />
      <List
        data={pendingEntries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item }) => <PendingRow entry={item} onMarkPaid={() => markPaid([item])} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="cash-check" message={t('analytics.payouts.allPaid')} />}
      />
    </Sheet>
  );
}
