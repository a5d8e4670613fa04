import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';

export function EraseSection(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <ListCard>
      <ListRow
        icon="delete-outline"
        iconColor="error"
        titleColor="error"
        title={t('erase.title')}
        onPress={() => openSheet('Erase', {})}
      />
    </ListCard>
  );
}
