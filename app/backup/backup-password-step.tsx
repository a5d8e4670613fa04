import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import type { BackupContents } from '@/lib/backup/format';
import { existingBackupPasswordSchema } from '@/lib/domain/backup-password';
import { type PickedBackup, unlockBackup } from '@/lib/store/backup-actions';

import type { ImportProblem } from './backup-problem-notice';
import { FileCard } from './file-card';
import { getPasswordInputProps } from './password-input';
import { ProgressPanel } from './progress-panel';
import { useBackupProgress } from './use-backup-progress';

interface BackupPasswordStepProps {
  picked: PickedBackup;
  onChangeFile: () => Promise<void>;
  onUnlock: (contents: BackupContents) => void;
  /** Receives a problem that no other password would solve. */
  onProblem: (problem: ImportProblem) => void;
}

export function BackupPasswordStep({
  picked,
  onChangeFile,
  onUnlock,
  onProblem,
}: BackupPasswordStepProps): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const { progress, runTask } = useBackupProgress('key');
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(existingBackupPasswordSchema),
    defaultValues: { password: '' },
  });

  const submitForm = handleSubmit(({ password }) =>
    runTask(async (onProgress) => {
      const result = await unlockBackup(store, picked.backup, password, onProgress);
      if (result.ok) return onUnlock(result.contents);
      store.services.haptics.play('error');
      if (result.reason !== 'wrongPassword') return onProblem(result.reason);
      setError('password', { message: 'backup.validation.passwordIncorrect' });
    }),
  );

  if (progress) {
    return (
      <Screen title={t('backup.restore.title')}>
        <ProgressPanel direction="import" progress={progress} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={<Button label={t('backup.restore.open')} onPress={() => submitForm()} />}
    >
      <FileCard icon="folder-zip-outline" name={picked.fileName} onChange={onChangeFile} />
      <Card className="gap-3 pb-1.5">
        <FormTextField
          {...getPasswordInputProps(isPasswordVisible)}
          control={control}
          name="password"
          label={t('backup.password')}
          autoComplete="current-password"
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
      <Notice message={t('backup.restore.passwordHint')} />
    </Screen>
  );
}
