import { useMemo } from 'react';

import { useAppState } from '@/hooks/use-app-store';
import { type Analytics, type AnalyticsPeriod, calculateAnalytics } from '@/lib/domain/analytics';

export function useAnalytics({ endMonth, monthCount }: AnalyticsPeriod): Analytics {
  const earnings = useAppState((state) => state.dataset.earnings);
  return useMemo(
    () => calculateAnalytics({ earnings }, { endMonth, monthCount }),
    [earnings, endMonth, monthCount],
  );
}
