import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useFormatter } from '@/hooks/use-app-store';

export function EarningsScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen isTab title={t('tabs.Earnings')}>
      {null}
    </Screen>
  );
}
