import type { ReactElement } from 'react';

import { StatRow } from '@/components/ui/stat-row';
import { useFormatter } from '@/hooks/use-app-store';
import type { Analytics } from '@/lib/domain/analytics';

export function PayoutTotals({
  analytics: { paidTotal, pendingTotal },
}: {
  analytics: Analytics;
}): ReactElement {
  const { t, formatAmount } = useFormatter();
  return (
    <StatRow
      stats={[
        { label: t('earnings.payoutStatuses.paid'), value: formatAmount(paidTotal) },
        {
          label: t('earnings.payoutStatuses.pending'),
          value: formatAmount(pendingTotal),
          color: pendingTotal > 0 ? 'warning' : undefined,
        },
      ]}
    />
  );
}
