import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import type { BackupContents } from '@/lib/backup/format';
import { pickBackup, type PickedBackup } from '@/lib/store/backup-actions';

import { BackupPasswordStep } from './backup-password-step';
import { BackupProblemNotice, type ImportProblem } from './backup-problem-notice';
import { BackupReviewStep } from './backup-review-step';

type ImportStep =
  | { name: 'choose'; problem?: ImportProblem }
  | { name: 'password'; picked: PickedBackup }
  | { name: 'review'; contents: BackupContents }
  | { name: 'done' };

/** The step is component state, which survives the lock that the file picker triggers on Android. */
export function BackupImportScreen(): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const navigation = useNavigation();
  const today = useToday();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [isPicking, setIsPicking] = useState(false);

  async function chooseFile(): Promise<void> {
    setIsPicking(true);
    const result = await pickBackup(store);
    setIsPicking(false);
    if (result.ok) setStep({ name: 'password', picked: result });
    else if (result.reason !== 'cancelled') setStep({ name: 'choose', problem: result.reason });
  }

  switch (step.name) {
    case 'choose':
      return (
        <Screen
          title={t('backup.restore.title')}
          footer={
            <Button
              icon="folder-open-outline"
              label={t('backup.chooseFile')}
              isLoading={isPicking}
              onPress={chooseFile}
            />
          }
        >
          {step.problem && !isPicking && <BackupProblemNotice problem={step.problem} />}
          <EmptyState
            icon="backup-restore"
            title={t('backup.restore.introTitle')}
            message={t('backup.restore.intro', { date: today })}
          />
        </Screen>
      );
    case 'password':
      return (
        <BackupPasswordStep
          key={step.picked.backup.header.kdf.salt}
          picked={step.picked}
          onChangeFile={chooseFile}
          onUnlock={(contents) => setStep({ name: 'review', contents })}
          onProblem={(problem) => setStep({ name: 'choose', problem })}
        />
      );
    case 'review':
      return <BackupReviewStep contents={step.contents} onRestore={() => setStep({ name: 'done' })} />;
    case 'done':
      return (
        <Screen
          title={t('backup.restore.title')}
          footer={
            <Button
              label={t('common.done')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Calendar' }, { pop: true })}
            />
          }
        >
          <EmptyState
            icon="check-circle-outline"
            title={t('backup.restore.doneTitle')}
            message={t('backup.restore.done')}
          />
        </Screen>
      );
  }
}
