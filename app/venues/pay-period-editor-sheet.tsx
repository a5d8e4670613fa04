import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

import { Sheet } from '@/components/overlays/sheet';
import { OptionGrid } from '@/components/pickers/option-grid';
import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { SheetParams } from '@/constants/routes';
import { useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { useVenue } from '@/hooks/use-venues';
import { listWeekdays } from '@/lib/domain/month-weeks';
import {
  CALENDAR_MONTH_PERIOD,
  getPayPeriod,
  getPayPeriodRange,
  LAST_CLOSING_DAY,
} from '@/lib/domain/pay-periods';
import type { PayPeriod } from '@/lib/domain/records';
import { formatDateRange } from '@/lib/format/pay-text';
import { updateVenue } from '@/lib/store/venue-actions';

const CLOSING_DAYS = Array.from({ length: LAST_CLOSING_DAY }, (_, index) => index + 1);
const INITIAL_PERIODS: PayPeriod[] = [
  { kind: 'weekly', startWeekday: 1 },
  { kind: 'twice_monthly' },
  CALENDAR_MONTH_PERIOD,
];

export function PayPeriodEditorSheet({ venueId }: SheetParams['PayPeriodEditor']): ReactElement {
  const store = useAppStore();
  const formatter = useFormatter();
  const { t, deviceLocale, formatWeekday } = formatter;
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const storedPeriod = getPayPeriod(useVenue(venueId));
  const [payPeriod, setPayPeriod] = useState(storedPeriod);
  const currentRange = getPayPeriodRange(payPeriod, useToday());
  const kindOptions = INITIAL_PERIODS.map((initialPeriod) => ({
    value: [payPeriod, storedPeriod].find(({ kind }) => kind === initialPeriod.kind) ?? initialPeriod,
    label: t(`pay.period.kinds.${initialPeriod.kind}`),
  }));

  async function savePayPeriod(): Promise<void> {
    if (reportResult(await updateVenue(store, venueId, () => ({ payPeriod })))) close();
  }

  return (
    <Sheet
      title={t('pay.period.title')}
      hasUnsavedChanges={!shallow(payPeriod, storedPeriod)}
      footer={<Button label={t('common.save')} onPress={savePayPeriod} />}
    >
      <ChipGroup
        label={t('pay.period.title')}
        options={kindOptions}
        value={payPeriod}
        onChange={setPayPeriod}
      />
      {payPeriod.kind === 'weekly' && (
        <View className="gap-1.5">
          <Text variant="detailStrong" color="muted">
            {t('pay.period.startWeekday')}
          </Text>
          <OptionGrid
            columnCount={4}
            options={listWeekdays(deviceLocale.firstWeekday).map((weekday) => ({
              value: weekday,
              text: formatWeekday(weekday, 'short'),
              label: formatWeekday(weekday, 'long'),
            }))}
            value={payPeriod.startWeekday}
            onChange={(startWeekday) => setPayPeriod({ kind: 'weekly', startWeekday })}
          />
        </View>
      )}
      {payPeriod.kind === 'monthly' && (
        <View className="gap-1.5">
          <Text variant="detailStrong" color="muted">
            {t('pay.period.closingDay')}
          </Text>
          <OptionGrid
            columnCount={7}
            options={CLOSING_DAYS.map((day) => ({
              value: day,
              text: String(day),
              label: t('pay.period.closingDayOption', { day }),
            }))}
            value={payPeriod.closingDay}
            onChange={(closingDay) => setPayPeriod({ kind: 'monthly', closingDay })}
          />
          <Text variant="detail" color="muted">
            {t('pay.period.closingDayHint')}
          </Text>
        </View>
      )}
      <Notice
        icon="calendar-range"
        message={t('pay.period.current', { period: formatDateRange(formatter, currentRange) })}
      />
    </Sheet>
  );
}
