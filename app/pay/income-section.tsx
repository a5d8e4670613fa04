import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { EARNING_KIND_STYLES } from '@/constants/earning-kinds';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { sumAmounts } from '@/lib/domain/money';
import type { PayStatement } from '@/lib/domain/pay-statement';
import type { Venue } from '@/lib/domain/records';
import { markCommissionsPaid } from '@/lib/store/earning-actions';

import { StatementRow } from './statement-row';
import { StatementSection } from './statement-section';

interface IncomeSectionProps {
  statement: PayStatement;
  venue: Venue | undefined;
  periodStartDate: string;
}

export function IncomeSection({ statement, venue, periodStartDate }: IncomeSectionProps): ReactElement {
  const store = useAppStore();
  const { t, formatAmount, formatDuration } = useFormatter();
  const { openSheet } = useOverlays();
  const reportResult = useResultReport();
  const { wageLines, totalsByKind, salesAreOwnIncome, pendingCommissions, grossPay } = statement;
  const hasPendingCommissions = pendingCommissions.length > 0;

  async function markPaid(): Promise<void> {
    const entryIds = pendingCommissions.map((entry) => entry.id);
    reportResult(await markCommissionsPaid(store, entryIds), { message: t('pay.markedPaid'), canUndo: true });
  }

  if (wageLines.length === 0 && grossPay === 0 && totalsByKind.sales === 0) {
    return (
      <Card>
        <EmptyState icon="receipt-text-outline" title={t('pay.emptyTitle')} message={t('pay.emptyMessage')} />
      </Card>
    );
  }

  return (
    <StatementSection title={t('pay.income')} total={grossPay}>
      <ListCard>
        {venue &&
          wageLines.map(({ hourlyRate, minuteCount, amount }) => (
            <StatementRow
              key={hourlyRate ?? 'unrated'}
              icon="clock-outline"
              hue="teal"
              title={t('pay.wages')}
              subtitle={
                hourlyRate === undefined
                  ? t('pay.unratedDetail', { duration: formatDuration(minuteCount) })
                  : t('pay.wageDetail', {
                      duration: formatDuration(minuteCount),
                      rate: formatAmount(hourlyRate),
                    })
              }
              amount={amount}
              onPress={
                hourlyRate === undefined
                  ? () => openSheet('HourlyRateEditor', { venueId: venue.id, defaultDate: periodStartDate })
                  : undefined
              }
            />
          ))}
        {salesAreOwnIncome && (
          <StatementRow
            {...EARNING_KIND_STYLES.sales}
            title={t('pay.ownSales')}
            amount={totalsByKind.sales}
          />
        )}
        <StatementRow
          {...EARNING_KIND_STYLES.tip}
          title={t('earnings.kindTotals.tip')}
          amount={totalsByKind.tip}
        />
        <StatementRow
          {...EARNING_KIND_STYLES.commission}
          title={t('earnings.kindTotals.commission')}
          subtitle={
            hasPendingCommissions
              ? t('pay.pendingDetail', { amount: formatAmount(sumAmounts(pendingCommissions)) })
              : undefined
          }
          amount={totalsByKind.commission}
        />
      </ListCard>
      {hasPendingCommissions && (
        <Button
          size="inline"
          variant="secondary"
          icon="check-all"
          label={t('pay.markPaid', { count: pendingCommissions.length })}
          onPress={markPaid}
        />
      )}
      {!salesAreOwnIncome && totalsByKind.sales > 0 && (
        <Notice message={t('pay.venueSales', { amount: formatAmount(totalsByKind.sales) })} />
      )}
    </StatementSection>
  );
}
