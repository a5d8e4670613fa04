import type { TFunction } from 'i18next';

import type { Language } from '@/constants/appearance';
import type { DeviceLocale } from '@/lib/services/system';

import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createPrivateFormatter, type PrivateFormatter } from './private-formatter';
import { TRANSLATORS } from './translate';

export interface FormatterOptions {
  language: Language;
  deviceLocale: DeviceLocale;
  currency: string;
  isDiscreet: boolean;
  currentYear: number;
}

/** Turns values into the text that screens and notifications show. */
export interface Formatter extends FormatterOptions, DateFormatter, PrivateFormatter {
  t: TFunction;
}

const dateFormatters = new Map<string, DateFormatter>();

/** Discreet mode and the currency do not affect dates, so changing them keeps these functions and their caches. */
function getDateFormatter({ language, deviceLocale, currentYear }: FormatterOptions): DateFormatter {
  const { languageTag, uses24HourClock } = deviceLocale;
  // Dates take their words from the app's language and their order from the phone's region.
  const regionSuffix = /-[A-Z]{2}\b/.exec(languageTag)?.[0] ?? '';
  const options = { localeTag: language + regionSuffix, uses24HourClock, currentYear };
  const cacheKey = JSON.stringify(options);
  const dateFormatter =
    dateFormatters.get(cacheKey) ?? createDateFormatter({ ...options, t: TRANSLATORS[language] });
  dateFormatters.set(cacheKey, dateFormatter);
  return dateFormatter;
}

export function createFormatter(options: FormatterOptions): Formatter {
  const { language, deviceLocale, currency, isDiscreet } = options;
  const dateFormatter = getDateFormatter(options);
  const privateFormatter = createPrivateFormatter({
    isDiscreet,
    localeTag: deviceLocale.languageTag,
    currency,
    dateFormatter,
  });
  return { ...options, ...dateFormatter, ...privateFormatter, t: TRANSLATORS[language] };
}
