import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { SheetParams } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

interface PremiumRequiredStateProps {
  title: string;
  message: string;
  reason: SheetParams['Paywall']['reason'];
}

/** Replaces the content of a Premium screen on the free tier, also when Premium ends while it is open. */
export function PremiumRequiredState({ title, message, reason }: PremiumRequiredStateProps): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <EmptyState icon="crown" iconColor="warning" title={title} message={message}>
      <Button label={t('common.seePremium')} onPress={() => openSheet('Paywall', { reason })} />
    </EmptyState>
  );
}
