import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { PremiumRequiredState } from '@/components/premium-required-state';
import { Screen } from '@/components/screen';
import { ListCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { CSV_TABLE_NAMES, type CsvTableName } from '@/constants/csv';
import type { ColorName } from '@/constants/theme';
import { useAppState, useAppStore, useFormatter, useIsPremium } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import { countRecords } from '@/lib/domain/collection';
import { exportCsv } from '@/lib/store/csv-actions';

import { useExportFailureReport } from './use-export-failure-report';

const TABLE_ICONS: Record<CsvTableName, { icon: IconName; iconColor: ColorName }> = {
  appointments: { icon: 'calendar-month-outline', iconColor: 'blue' },
  clients: { icon: 'account-multiple-outline', iconColor: 'pink' },
  earnings: { icon: 'wallet-outline', iconColor: 'green' },
  deductions: { icon: 'cash-minus', iconColor: 'orange' },
  venues: { icon: 'storefront-outline', iconColor: 'violet' },
};

export function CsvExportScreen(): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const store = useAppStore();
  const isPremium = useIsPremium();
  const reportFailure = useExportFailureReport();
  const dataset = useAppState((state) => state.dataset);
  const [pendingTableName, setPendingTableName] = useState<CsvTableName>();

  async function shareTable(tableName: CsvTableName): Promise<void> {
    // A second export would delete the file that the open share sheet is offering.
    if (pendingTableName) return;
    setPendingTableName(tableName);
    const result = await exportCsv(store, tableName);
    setPendingTableName(undefined);
    if (!result.ok) reportFailure(result.reason);
  }

  if (!isPremium) {
    return (
      <Screen title={t('csv.export.title')}>
        <PremiumRequiredState
          title={t('csv.export.lockedTitle')}
          message={t('csv.export.locked')}
          reason="csv"
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('csv.export.title')}>
      <Notice
        tone="warning"
        icon="lock-open-variant-outline"
        title={t('csv.export.warningTitle')}
        message={t('csv.export.warning')}
      />
      <Text color="muted">{t('csv.export.intro')}</Text>
      <ListCard>
        {CSV_TABLE_NAMES.map((tableName) => {
          const name = t(`backup.collections.${tableName}`);
          const rows = t('csv.export.rowCount', { count: countRecords(dataset[tableName]) });
          return (
            <ListRow
              key={tableName}
              {...TABLE_ICONS[tableName]}
              title={name}
              value={rows}
              accessibilityLabel={t('csv.export.share', { name, rows })}
              trailing={
                tableName === pendingTableName && <ActivityIndicator aria-hidden color={colors.primary} />
              }
              onPress={() => shareTable(tableName)}
            />
          );
        })}
      </ListCard>
      <Text variant="detail" color="muted">
        {t('csv.export.notBackup')}
      </Text>
    </Screen>
  );
}
