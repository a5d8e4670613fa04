import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { StatRow } from '@/components/ui/stat-row';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import type { BackupContents } from '@/lib/backup/format';
import { pickBackup, type PickedBackup } from '@/lib/store/backup-actions';

import { BackupPasswordStep } from './backup-password-step';
import { BackupProblemNotice, type ImportProblem } from './backup-problem-notice';
import { BackupReviewStep } from './backup-review-step';

const STEP_OUTLINE = [
  { name: 'file', icon: 'folder-zip-outline' },
  { name: 'password', icon: 'key-outline' },
  { name: 'review', icon: 'clipboard-check-outline' },
] as const;
const SUMMARY_COLLECTIONS = ['clients', 'appointments', 'earnings'] as const;

type ImportStep =
  | { name: 'choose'; problem?: ImportProblem }
  | { name: 'password'; picked: PickedBackup }
  | { name: 'review'; contents: BackupContents }
  | { name: 'done'; contents: BackupContents };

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
            message={t('backup.restore.intro')}
          />
          <ListCard>
            {STEP_OUTLINE.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                iconColor="blue"
                title={t(`backup.restore.steps.${name}`)}
                subtitle={t(`backup.restore.steps.${name}Detail`, { date: today })}
              />
            ))}
          </ListCard>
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
      return (
        <BackupReviewStep contents={step.contents} onRestore={() => setStep({ ...step, name: 'done' })} />
      );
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
          <Card>
            <StatRow
              stats={SUMMARY_COLLECTIONS.map((name) => ({
                label: t(`backup.collections.${name}`),
                value: String(step.contents.snapshot[name].length),
              }))}
            />
          </Card>
        </Screen>
      );
  }
}
