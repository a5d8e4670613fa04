import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { LIST_CONTENT_STYLE, Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { List } from '@/components/ui/list';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { FREE_CLIENT_LIMIT } from '@/constants/limits';
import { useAppStore, useFormatter, useIsPremium } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { isTableError, type RowError } from '@/lib/csv/parse-clients';
import { type ImportedClient, separateDuplicates } from '@/lib/domain/client-import';
import { countFreeSlots } from '@/lib/domain/free-limits';
import type { PickedFile } from '@/lib/services/files';
import { yieldToRenderer } from '@/lib/services/yield-to-renderer';
import { importClients } from '@/lib/store/csv-actions';

import { ClientCsvOptions } from './client-csv-options';
import { ImportedClientRow, InvalidRow } from './client-import-rows';
import { FileCard } from './file-card';
import { useClientCsv } from './use-client-csv';

const GROUP_NAMES = ['new', 'duplicate', 'invalid'] as const;
type GroupName = (typeof GROUP_NAMES)[number];
type PreviewRow = ImportedClient | RowError;

function FreeLimitNotice({ freeSlotCount }: { freeSlotCount: number }): ReactElement {
  const { t } = useFormatter();
  const overlays = useOverlays();
  return (
    <Notice
      tone="warning"
      icon="crown"
      title={t('csv.import.limitTitle', { count: FREE_CLIENT_LIMIT })}
      message={
        freeSlotCount > 0 ? t('csv.import.limit', { count: freeSlotCount }) : t('csv.import.limitReached')
      }
    >
      <Button
        size="inline"
        variant="secondary"
        label={t('common.seePremium')}
        onPress={() => overlays.openSheet('Paywall', { reason: 'clientLimit' })}
      />
    </Notice>
  );
}

interface ClientImportPreviewProps {
  file: PickedFile;
  onChangeFile: () => Promise<void>;
}

export function ClientImportPreview({ file, onChangeFile }: ClientImportPreviewProps): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const navigation = useNavigation();
  const reportResult = useResultReport();
  const isPremium = useIsPremium();
  const reading = useClientCsv(file.bytes);
  const [groupName, setGroupName] = useState<GroupName>('new');
  // Fixed at mount, so that the rows do not turn into duplicates while the screen closes after the import.
  const [dataset] = useState(() => store.state.getState().dataset);
  const [isImporting, setIsImporting] = useState(false);

  const { csv } = reading;
  const isReadable = csv !== undefined && !csv.errors.some(isTableError);
  const groups = useMemo(() => {
    const { newClients, duplicates } = separateDuplicates(dataset, csv?.clients ?? []);
    const invalid = csv?.errors.flatMap((error) => (isTableError(error) ? [] : [error])) ?? [];
    return { new: newClients, duplicate: duplicates, invalid };
  }, [csv, dataset]);
  const importCount = Math.min(
    groups.new.length,
    isPremium ? Infinity : countFreeSlots(dataset, 'clientLimit'),
  );

  async function importNewClients(): Promise<void> {
    setIsImporting(true);
    await yieldToRenderer();
    const result = await importClients(store, groups.new.slice(0, importCount));
    const message = t('csv.import.done', { count: importCount });
    if (reportResult(result, { message, canUndo: true }))
      navigation.navigate('Tabs', { screen: 'Clients' }, { pop: true });
    else setIsImporting(false);
  }

  function renderRow({ item, index }: { item: PreviewRow; index: number }): ReactElement {
    if ('code' in item) return <InvalidRow error={item} />;
    if (groupName === 'duplicate') return <ImportedClientRow client={item} status="duplicate" />;
    return <ImportedClientRow client={item} status={index < importCount ? 'new' : 'overLimit'} />;
  }

  const rows: PreviewRow[] = groups[groupName];
  const groupHint = groupName === 'new' ? undefined : t(`csv.import.groupHints.${groupName}`);
  const caption = rows.length === 0 ? t(`csv.import.emptyGroups.${groupName}`) : groupHint;
  return (
    <Screen
      title={t('csv.import.title')}
      hasOwnList
      footer={
        importCount > 0 && (
          <Button
            label={t('csv.import.submit', { count: importCount })}
            isLoading={isImporting}
            onPress={importNewClients}
          />
        )
      }
    >
      <List
        data={rows}
        renderItem={renderRow}
        contentContainerStyle={LIST_CONTENT_STYLE}
        ListHeaderComponent={
          <View className="gap-3 pb-2">
            <FileCard icon="file-delimited-outline" name={file.name} onChange={onChangeFile} />
            <ClientCsvOptions {...reading} />
            {importCount < groups.new.length && <FreeLimitNotice freeSlotCount={importCount} />}
            {isReadable && (
              <Section title={t('csv.import.groupLabel')}>
                <ChipGroup
                  label={t('csv.import.groupLabel')}
                  options={GROUP_NAMES.map((value) => ({
                    value,
                    label: t(`csv.import.groups.${value}`, { count: groups[value].length }),
                  }))}
                  value={groupName}
                  onChange={setGroupName}
                />
                {caption ? (
                  <Text variant="detail" color="muted">
                    {caption}
                  </Text>
                ) : null}
              </Section>
            )}
          </View>
        }
      />
    </Screen>
  );
}
