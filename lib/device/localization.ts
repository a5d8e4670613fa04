import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Localization } from '@/lib/services/system';

/** For a locale without a region, such as plain `en`. */
const FALLBACK_CURRENCY = 'USD';

export const deviceLocalization: Localization = {
  getLocale() {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      currency: locale.currencyCode ?? FALLBACK_CURRENCY,
      decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekday: (calendar.firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY,
      timeZone: calendar.timeZone ?? 'UTC',
    };
  },
};
