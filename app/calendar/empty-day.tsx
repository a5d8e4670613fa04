import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';

/** One row high, so that its message fits below the month grid on a small phone. */
export function EmptyDay(): ReactElement {
  const { t } = useFormatter();
  return (
    <Card className="flex-row items-center gap-3">
      <IconTile name="calendar-plus-outline" />
      <Text color="muted" className="flex-1">
        {t('calendar.empty')}
      </Text>
    </Card>
  );
}
