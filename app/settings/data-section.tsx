import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useAppState, useFormatter, useIsPremium, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { toLocalDate } from '@/lib/domain/dates';

export function DataSection(): ReactElement {
  const { t, formatDate } = useFormatter();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const today = useToday();
  const isPremium = useIsPremium();
  const lastBackupAt = useAppState((state) => state.dataset.device.lastBackupAt);

  function describeLastBackup(): string {
    if (!lastBackupAt) return t('backup.never');
    const date = toLocalDate(new Date(lastBackupAt));
    return date === today ? t('common.today') : formatDate(date);
  }

  return (
    <Section title={t('backup.section')}>
      <ListCard>
        <ListRow
          icon="shield-lock-outline"
          iconColor="blue"
          title={t('backup.title')}
          value={describeLastBackup()}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="backup-restore"
          iconColor="blue"
          title={t('backup.restore.title')}
          onPress={() => navigation.navigate('BackupImport')}
        />
        <ListRow
          icon="tray-arrow-up"
          iconColor="blue"
          title={t('csv.export.title')}
          accessibilityLabel={isPremium ? undefined : `${t('csv.export.title')}, ${t('common.premium')}`}
          trailing={!isPremium && <Icon name="crown" size={18} color="warning" />}
          onPress={() =>
            isPremium ? navigation.navigate('CsvExport') : overlays.openSheet('Paywall', { reason: 'csv' })
          }
        />
        <ListRow
          icon="account-arrow-down-outline"
          iconColor="blue"
          title={t('csv.import.title')}
          onPress={() => navigation.navigate('ClientImport')}
        />
      </ListCard>
    </Section>
  );
}
