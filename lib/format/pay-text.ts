import type { DateRange } from '@/lib/domain/dates';
import { LAST_CLOSING_DAY } from '@/lib/domain/pay-periods';
import type { PayPeriod } from '@/lib/domain/records';

import type { Formatter } from './formatter';

/** `16 Jan – 15 Feb` */
export function formatDateRange({ t, formatDate }: Formatter, { startDate, endDate }: DateRange): string {
  return t('pay.range', { start: formatDate(startDate), end: formatDate(endDate) });
}

export function formatPayPeriod({ t, formatWeekday }: Formatter, payPeriod: PayPeriod): string {
  switch (payPeriod.kind) {
    case 'weekly':
      return t('pay.period.weeklySummary', { weekday: formatWeekday(payPeriod.startWeekday, 'long') });
    case 'twice_monthly':
      return t('pay.period.kinds.twice_monthly');
    case 'monthly':
      return payPeriod.closingDay === LAST_CLOSING_DAY
        ? t('pay.period.calendarMonthSummary')
        : t('pay.period.monthlySummary', { day: payPeriod.closingDay });
  }
}

/** Returns the smallest unit of `currency` in hundredths: 1 for the dollar, 100 for the yen. */
export function getCurrencyUnit(currency: string): number {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  }).resolvedOptions();
  return maximumFractionDigits === 0 ? 100 : 1;
}
