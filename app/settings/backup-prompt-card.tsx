import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useResultReport } from '@/hooks/use-result-report';
import { BACKUP_PROMPT_DAY_COUNT, isBackupPromptDue } from '@/lib/domain/backup-prompt';
import { dismissBackupPrompt } from '@/lib/store/backup-prompt-actions';

export function BackupPromptCard(): ReactElement | null {
  const { t } = useFormatter();
  const store = useAppStore();
  const navigation = useNavigation();
  const reportResult = useResultReport();
  const isDue = useAppState(({ dataset, now }) => isBackupPromptDue(dataset.device, now));
  if (!isDue) return null;
  return (
    <Notice
      tone="warning"
      icon="shield-alert-outline"
      title={t('backup.prompt.title')}
      message={t('backup.prompt.message', { count: BACKUP_PROMPT_DAY_COUNT })}
    >
      <Button size="inline" label={t('backup.prompt.action')} onPress={() => navigation.navigate('Backup')} />
      <Button
        size="inline"
        variant="secondary"
        label={t('backup.prompt.dismiss')}
        onPress={async () => reportResult(await dismissBackupPrompt(store))}
      />
    </Notice>
  );
}
