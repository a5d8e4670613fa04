import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useResultReport } from '@/hooks/use-result-report';
import type { BackupContents } from '@/lib/backup/format';
import { countRecords } from '@/lib/domain/collection';
import { getDatePart, getTimePart, toLocalDateTime } from '@/lib/domain/dates';
import { yieldToRenderer } from '@/lib/services/yield-to-renderer';
import { restoreBackup } from '@/lib/store/backup-actions';

/** A repeat rule is part of its appointment, so it has no count of its own. */
const COUNTED_COLLECTIONS = [
  'clients',
  'appointments',
  'earnings',
  'memos',
  'visits',
  'deductions',
  'venues',
  'goals',
] as const;
const COUNT_COLUMN_CLASS_NAME = 'w-[28%] text-right';

function CountRow({
  name,
  backupCount,
}: {
  name: (typeof COUNTED_COLLECTIONS)[number];
  backupCount: number;
}): ReactElement {
  const { t } = useFormatter();
  // After a failed read the phone has records, but their number is unknown.
  const phoneCount = useAppState(({ dataset, loadStatus }) =>
    loadStatus === 'failed' ? '?' : countRecords(dataset[name]),
  );
  const label = t(`backup.collections.${name}`);
  return (
    <View
      accessible
      role="group"
      aria-label={t('backup.restore.countLabel', { label, backupCount, phoneCount })}
      className="flex-row items-center py-2"
    >
      <Text className="flex-1">{label}</Text>
      <Text color="muted" isTabular className={COUNT_COLUMN_CLASS_NAME}>
        {phoneCount}
      </Text>
      <Text variant="rowTitle" isTabular className={COUNT_COLUMN_CLASS_NAME}>
        {backupCount}
      </Text>
    </View>
  );
}

interface BackupReviewStepProps {
  contents: BackupContents;
  onRestore: () => void;
}

export function BackupReviewStep({ contents, onRestore }: BackupReviewStepProps): ReactElement {
  const { t, formatDateWithYear, formatTime } = useFormatter();
  const store = useAppStore();
  const navigation = useNavigation();
  const reportResult = useResultReport();
  const [isRestoring, setIsRestoring] = useState(false);
  const createdAt = toLocalDateTime(new Date(contents.createdAt));

  async function replaceAllData(): Promise<void> {
    setIsRestoring(true);
    await yieldToRenderer();
    if (reportResult(await restoreBackup(store, contents))) onRestore();
    else setIsRestoring(false);
  }

  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('backup.restore.replace')}
            isLoading={isRestoring}
            onPress={replaceAllData}
          />
          <Button
            size="inline"
            variant="quiet"
            label={t('common.cancel')}
            isDisabled={isRestoring}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <Notice tone="warning" title={t('backup.restore.warningTitle')} message={t('backup.restore.warning')} />
      <ListCard>
        <ListRow
          icon="shield-check-outline"
          title={t('backup.restore.createdAt', {
            date: formatDateWithYear(getDatePart(createdAt)),
            time: formatTime(getTimePart(createdAt)),
          })}
        />
        <View aria-hidden className="flex-row justify-end py-2">
          <Text variant="caption" color="muted" className={COUNT_COLUMN_CLASS_NAME}>
            {t('backup.restore.onPhone')}
          </Text>
          <Text variant="caption" color="muted" className={COUNT_COLUMN_CLASS_NAME}>
            {t('backup.restore.inBackup')}
          </Text>
        </View>
        {COUNTED_COLLECTIONS.map((name) => (
          <CountRow key={name} name={name} backupCount={contents.snapshot[name].length} />
        ))}
      </ListCard>
    </Screen>
  );
}
