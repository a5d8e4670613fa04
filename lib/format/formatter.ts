import type { TFunction } from 'i18next';

import type { Language } from '@/constants/appearance';
import type { DeviceLocale } from '@/lib/services/system';

import { createDateFormatter, type DateFormatter } from './date-formatter';
import { createPrivateFormatter, type PrivateFormatter } from './private-formatter';
import { getTranslator } from './translate';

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

export function createFormatter(options: FormatterOptions): Formatter {
  const { language, deviceLocale, currency, isDiscreet, currentYear } = options;
  const { languageTag, uses24HourClock } = deviceLocale;
  const t = getTranslator(language);
  // Dates take their words from the app's language and their order from the phone's region.
  const regionSuffix = /-[A-Z]{2}\b/.exec(languageTag)?.[0] ?? '';
  const dateFormatter = createDateFormatter({
    t,
    localeTag: language + regionSuffix,
    uses24HourClock,
    currentYear,
  });
  const privateFormatter = createPrivateFormatter({
    isDiscreet,
    localeTag: languageTag,
    currency,
    dateFormatter,
  });
  return { ...options, ...dateFormatter, ...privateFormatter, t };
}
