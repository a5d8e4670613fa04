import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { useFormatter } from '@/hooks/use-app-store';

export function MissingAppointmentSheet(): ReactElement {
  const { t } = useFormatter();
  return (
    <Sheet title={t('calendar.missing.title')}>
      <EmptyState icon="calendar-remove-outline" message={t('calendar.missing.message')} />
    </Sheet>
  );
}
