import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/screen';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { MAX_CSV_BYTE_COUNT, MAX_CSV_MEGABYTES } from '@/constants/csv';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { importedClientSchema } from '@/lib/domain/client-import';
import type { PickedFile } from '@/lib/services/files';
import { pickFile } from '@/lib/store/file-actions';

import { BackupProblemNotice } from './backup-problem-notice';
import { ClientImportPreview } from './client-import-preview';

type ImportStep = { name: 'choose'; problem?: 'tooLarge' | 'failed' } | { name: 'preview'; file: PickedFile };

export function ClientImportScreen(): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [pickCount, setPickCount] = useState(0);

  async function chooseFile(): Promise<void> {
    const result = await pickFile(store, MAX_CSV_BYTE_COUNT);
    if (result.ok) {
      setStep({ name: 'preview', file: result.file });
      setPickCount(pickCount + 1);
    } else if (result.reason !== 'cancelled') {
      setStep({ name: 'choose', problem: result.reason });
    }
  }

  if (step.name === 'preview')
    return <ClientImportPreview key={pickCount} file={step.file} onChangeFile={chooseFile} />;
  return (
    <Screen
      title={t('csv.import.title')}
      footer={<Button icon="folder-open-outline" label={t('backup.chooseFile')} onPress={chooseFile} />}
    >
      {step.problem === 'failed' && <BackupProblemNotice problem="failed" />}
      {step.problem === 'tooLarge' && (
        <Notice
          tone="error"
          title={t('csv.import.fileErrors.tooLarge.title')}
          message={t('csv.import.fileErrors.tooLarge.message', { size: MAX_CSV_MEGABYTES })}
        />
      )}
      <EmptyState
        icon="account-arrow-down-outline"
        title={t('csv.import.introTitle')}
        message={t('csv.import.intro')}
      />
      <Section title={t('csv.import.columns')}>
        <Card className="gap-3">
          <View className="flex-row flex-wrap gap-2">
            {importedClientSchema.keyof().options.map((field) => (
              <Badge
                key={field}
                label={t(`csv.import.fields.${field}`)}
                color={field === 'name' ? 'primary' : 'slate'}
              />
            ))}
          </View>
          <Text variant="detail" color="muted">
            {t('csv.import.columnsHint')}
          </Text>
        </Card>
      </Section>
    </Screen>
  );
}
