import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useResultReport } from '@/hooks/use-result-report';
import { confirmBackupSaved, type ExportedBackup } from '@/lib/store/backup-actions';

import { FileCard } from './file-card';

interface BackupSavedQuestionProps {
  exported: ExportedBackup;
  onShare: () => Promise<void>;
}

/** The share sheet closes in the same way whether the file was saved or not, so the user has to say. */
export function BackupSavedQuestion({ exported, onShare }: BackupSavedQuestionProps): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const navigation = useNavigation();
  const reportResult = useResultReport();

  async function confirmSaved(): Promise<void> {
    const isRecorded = reportResult(await confirmBackupSaved(store, exported), {
      message: t('backup.saved.done'),
    });
    if (isRecorded && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('backup.title')}
      footer={
        <>
          <Button label={t('backup.saved.confirm')} onPress={confirmSaved} />
          <Button variant="link" label={t('backup.saved.shareAgain')} onPress={onShare} />
        </>
      }
    >
      <EmptyState
        icon="content-save-check-outline"
        title={t('backup.saved.title')}
        message={t('backup.saved.message')}
      />
      <FileCard icon="folder-zip-outline" name={exported.file.name} />
    </Screen>
  );
}
