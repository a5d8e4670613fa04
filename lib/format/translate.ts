// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import type { Language } from '@/constants/appearance';
import en from '@/constants/locales/en.json';
import ja from '@/constants/locales/ja.json';
import type { Settings } from '@/lib/domain/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The result is rendered as text, never as markup.
  interpolation: { escapeValue: false },
});
void i18n.init();

export function getLanguage(preference: Settings['language'], deviceLanguageTag: string): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageTag.split('-')[0] === 'ja' ? 'ja' : 'en';
}

export function getTranslator(language: Language): TFunction {
  return i18n.getFixedT(language);
}

/** Translates the message of a schema issue, which is a locale key optionally followed by `:count`. */
export function translateIssue(t: TFunction, message: string): string {
  const [key, count] = message.split(':');
  return t(key as ParseKeys, {
    count: count === undefined ? undefined : Number(count),
    defaultValue: t('validation.invalid'),
  });
}
