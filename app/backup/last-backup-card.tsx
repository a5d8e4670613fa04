import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { toLocalDate } from '@/lib/domain/dates';

export function LastBackupCard(): ReactElement {
  const { t, formatDateWithYear } = useFormatter();
  const lastBackupAt = useAppState((state) => state.dataset.device.lastBackupAt);
  return (
    <Card className="flex-row gap-3">
      <IconTile
        name={lastBackupAt ? 'shield-check-outline' : 'shield-alert-outline'}
        color={lastBackupAt ? 'primary' : 'warning'}
        size={44}
      />
      <View className="flex-1 gap-0.5">
        <Text variant="rowTitle">
          {lastBackupAt
            ? t('backup.lastBackup', { date: formatDateWithYear(toLocalDate(new Date(lastBackupAt))) })
            : t('backup.noBackup')}
        </Text>
        <Text variant="detail" color="muted">
          {t('backup.intro')}
        </Text>
      </View>
    </Card>
  );
}
