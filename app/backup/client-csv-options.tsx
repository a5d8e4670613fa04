import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { CSV_ENCODINGS, DATE_ORDERS, MAX_CSV_ROW_COUNT } from '@/constants/csv';
import { useFormatter } from '@/hooks/use-app-store';
import { isTableError } from '@/lib/csv/parse-clients';

import type { ClientCsvReading } from './use-client-csv';

/** Says how the file was read, and offers each choice only where it can change the result. */
export function ClientCsvOptions({
  csv,
  encoding,
  setEncoding,
  dateOrder,
  setDateOrder,
}: ClientCsvReading): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const tableError = csv?.errors.find(isTableError);
  return (
    <>
      {(!csv || encoding !== 'utf-8') && (
        <Section title={t('csv.import.encoding')}>
          <ChipGroup
            label={t('csv.import.encoding')}
            options={CSV_ENCODINGS.map((value) => ({ value, label: t(`csv.import.encodings.${value}`) }))}
            value={encoding}
            onChange={setEncoding}
          />
        </Section>
      )}
      {!csv && (
        <Notice
          tone="error"
          title={t('csv.import.wrongEncodingTitle', { encoding: t(`csv.import.encodings.${encoding}`) })}
          message={t('csv.import.wrongEncoding')}
        />
      )}
      {tableError && (
        <Notice
          tone="error"
          title={t(`csv.import.fileErrors.${tableError.code}.title`)}
          message={t(`csv.import.fileErrors.${tableError.code}.message`, {
            ...tableError,
            maxRowCount: MAX_CSV_ROW_COUNT,
          })}
        />
      )}
      {csv?.hasAmbiguousDates && (
        <Section title={t('csv.import.dateOrder')}>
          <ChipGroup
            label={t('csv.import.dateOrder')}
            options={DATE_ORDERS.map((value) => ({ value, label: t(`csv.import.dateOrders.${value}`) }))}
            value={dateOrder}
            onChange={setDateOrder}
          />
          {csv.hasContraryDates && <Notice tone="warning" message={t('csv.import.contraryDates')} />}
        </Section>
      )}
      {csv && csv.ignoredColumns.length > 0 && (
        <Text variant="detail" color="muted" numberOfLines={3}>
          {t('csv.import.ignoredColumns', { columns: formatPrivateText(csv.ignoredColumns.join(', ')) })}
        </Text>
      )}
    </>
  );
}
