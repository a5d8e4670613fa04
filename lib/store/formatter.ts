import { shallow } from 'zustand/vanilla/shallow';

import { createFormatter, type Formatter, type FormatterOptions } from '@/lib/format/formatter';
import { getLanguage } from '@/lib/format/translate';

import type { AppState } from './app-state';

let cached: { state: AppState; options: FormatterOptions; formatter: Formatter } | undefined;

/** Returns the same object for as long as the language, locale, currency, discreet mode and year stay the same. */
export function getFormatter(state: AppState): Formatter {
  if (cached?.state === state) return cached.formatter;
  const { dataset, deviceLocale, isDiscreet, now } = state;
  const options = {
    language: getLanguage(dataset.settings.language, deviceLocale.languageTag),
    currency: dataset.settings.currency,
    currentYear: now.getFullYear(),
    deviceLocale,
    isDiscreet,
  };
  const formatter = cached && shallow(cached.options, options) ? cached.formatter : createFormatter(options);
  cached = { state, options, formatter };
  return formatter;
}
