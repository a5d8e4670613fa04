// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type ParseKeys, type TFunction, type TOptions } from 'i18next';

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

/**
 * i18next resolves namespaces, languages and plural forms on every call, so the results are cached. Options other
 * than a count can hold the user's text, which has no bound and must not outlive its record.
 */
function createTranslator(language: Language): TFunction {
  const translate = i18n.getFixedT(language);
  const texts = new Map<string, string>();
  return ((key: ParseKeys, options: TOptions = {}) => {
    if (Object.keys(options).some((name) => name !== 'count')) return translate(key, options);
    const cacheKey = `${key}/${options.count}`;
    const text = texts.get(cacheKey) ?? translate(key, options);
    texts.set(cacheKey, text);
    return text;
  }) as TFunction;
}

export const TRANSLATORS: Record<Language, TFunction> = {
  en: createTranslator('en'),
  ja: createTranslator('ja'),
};

/** Translates the message of a schema issue, which is a locale key optionally followed by `:count`. */
export function translateIssue(t: TFunction, message: string): string {
  const [key, count] = message.split(':');
  return t(key as ParseKeys, {
    count: count === undefined ? undefined : Number(count),
    defaultValue: t('validation.invalid'),
  });
}
