import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { MIN_BACKUP_PASSWORD_LENGTH, newBackupPasswordSchema } from '@/lib/domain/backup-password';
import { createBackup, type ExportedBackup } from '@/lib/store/backup-actions';
import { shareFile } from '@/lib/store/file-actions';

import { BackupSavedQuestion } from './backup-saved-question';
import { LastBackupCard } from './last-backup-card';
import { getPasswordInputProps } from './password-input';
import { ProgressPanel } from './progress-panel';
import { useBackupProgress } from './use-backup-progress';
import { useExportFailureReport } from './use-export-failure-report';

export function BackupScreen(): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const navigation = useNavigation();
  const reportFailure = useExportFailureReport();
  const { progress, runTask } = useBackupProgress('records');
  const [exported, setExported] = useState<ExportedBackup>();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(newBackupPasswordSchema),
    defaultValues: { password: '', confirmation: '' },
  });

  async function shareBackup({ file }: ExportedBackup): Promise<void> {
    const result = await shareFile(store, file);
    if (!result.ok) reportFailure(result.reason);
  }

  const submitForm = handleSubmit(({ password }) =>
    runTask(async (onProgress) => {
      const result = await createBackup(store, password, onProgress);
      // Leaving the screen cancels the export.
      if (!navigation.isFocused()) return;
      if (!result.ok) return reportFailure(result.reason);
      setExported(result);
      await shareBackup(result);
    }),
  );

  if (exported) return <BackupSavedQuestion exported={exported} onShare={() => shareBackup(exported)} />;
  if (progress) {
    return (
      <Screen title={t('backup.title')}>
        <ProgressPanel direction="export" progress={progress} />
      </Screen>
    );
  }

  const inputProps = {
    ...getPasswordInputProps(isPasswordVisible),
    control,
    autoComplete: 'new-password',
  } as const;
  return (
    <Screen
      title={t('backup.title')}
      footer={<Button icon="shield-lock-outline" label={t('backup.create')} onPress={() => submitForm()} />}
    >
      <LastBackupCard />
      <Section title={t('backup.choosePassword')}>
        <Notice tone="warning" icon="key-outline" message={t('backup.noRecovery')} />
        <Card className="gap-3 pb-1.5">
          <FormTextField
            {...inputProps}
            name="password"
            label={t('backup.password')}
            hint={t('backup.passwordHint', { count: MIN_BACKUP_PASSWORD_LENGTH })}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('confirmation')}
          />
          <FormTextField
            {...inputProps}
            name="confirmation"
            label={t('backup.confirmation')}
            returnKeyType="done"
            onSubmitEditing={() => submitForm()}
          />
          <SwitchRow
            variant="field"
            title={t('backup.showPassword')}
            isSelected={isPasswordVisible}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        </Card>
      </Section>
    </Screen>
  );
}
