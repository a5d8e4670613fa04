import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useFormatter } from '@/hooks/use-app-store';

interface FileCardProps {
  icon: IconName;
  /** Masked in discreet mode, since the user may have named the file. */
  name: string;
  onChange?: () => unknown;
}

export function FileCard({ icon, name, onChange }: FileCardProps): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  return (
    <ListCard>
      <ListRow
        icon={icon}
        iconColor="blue"
        title={formatPrivateText(name)}
        trailing={
          onChange && (
            <Button
              size="inline"
              variant="link"
              className="-mr-3"
              label={t('backup.changeFile')}
              accessibilityLabel={t('backup.changeFileLabel')}
              onPress={onChange}
            />
          )
        }
      />
    </ListCard>
  );
}
