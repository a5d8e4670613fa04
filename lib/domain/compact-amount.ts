import type { Language } from '@/constants/appearance';

import type { DecimalSeparator } from './money';

/** Each suffix stands for `base` times the one before it. */
const NOTATIONS: Record<Language, { base: number; suffixes: string[] }> = {
  en: { base: 1000, suffixes: ['', 'k', 'M', 'B', 'T'] },
  ja: { base: 10_000, suffixes: ['', '万', '億', '兆'] },
};

function roundForLabel(value: number): number {
  return value < 10 ? Math.round(value * 10) / 10 : Math.round(value);
}

/** Returns a chart label such as `4.6k` or `46万`. Hermes on iOS has no compact notation in `Intl.NumberFormat`. */
export function formatCompactAmount(
  hundredths: number,
  language: Language,
  decimalSeparator: DecimalSeparator,
): string {
  const { base, suffixes } = NOTATIONS[language];
  let value = hundredths / 100;
  let suffixIndex = 0;
  while (roundForLabel(value) >= base && suffixIndex < suffixes.length - 1) {
    value /= base;
    suffixIndex++;
  }
  return String(roundForLabel(value)).replace('.', decimalSeparator) + suffixes[suffixIndex];
}
