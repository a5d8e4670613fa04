/** An amount is stored as a decimal string such as `23.50` and calculated as integer hundredths. */

export type DecimalSeparator = '.' | ',';

type AmountError = 'required' | 'negative' | 'tooPrecise' | 'tooLarge' | 'unreadable';
type AmountParseResult = { ok: true; amount: string } | { ok: false; error: AmountError };

const MAX_INPUT_LENGTH = 40;
const MAX_INTEGER_DIGIT_COUNT = 9;

/** Omits `¢` and multipliers such as `k` and `万`, which change the value of the digits. */
const CURRENCY_SYMBOL = '(?:[A-Z]{0,3}[$¥]|[£฿円元원￡￥￦\u20A0-\u20C0]|CHF|Ft|Kč|kr\\.?|RM|Rp|zł)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_SYMBOL}|${CURRENCY_SYMBOL}$`);
const FULL_WIDTH_ASCII = /[\uFF01-\uFF5E]/g;
const NEGATIVE_NUMBER = /^\D*[-−–].*\d/;

/** Ungrouped digits, groups of three (`1,250,000`), and Indian grouping (`12,50,000`). */
const INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([.,'’\s])(?:\d{3}\1)*\d{3}$/,
  /^[1-9]\d?(,)(?:\d{2}\1)+\d{3}$/,
];

/** Returns the digits on each side of `decimalSeparator`, or undefined when `text` is not a number written with it. */
function splitDigits(
  text: string,
  decimalSeparator: DecimalSeparator,
): { integerDigits: string; fractionDigits: string } | undefined {
  const [integerText, fractionDigits = '', ...extraParts] = text.split(decimalSeparator);
  const isNumber =
    extraParts.length === 0 &&
    /\d/.test(text) &&
    /^\d*$/.test(fractionDigits) &&
    INTEGER_PATTERNS.some((pattern) => pattern.test(integerText));
  if (!isNumber) return undefined;
  return { integerDigits: integerText.replace(/\D/g, '').replace(/^0+/, '') || '0', fractionDigits };
}

/**
 * Reads typed text without rounding or guessing. The other decimal separator applies only when `text` is not a
 * number under `decimalSeparator`: with `.`, `23,50` is 23.50, `1,250` is 1250 and `1.250` is too precise.
 */
export function readAmount(text: string, decimalSeparator: DecimalSeparator): AmountParseResult {
  const trimmedText = text.trim();
  if (trimmedText === '') return { ok: false, error: 'required' };
  if (trimmedText.length > MAX_INPUT_LENGTH) return { ok: false, error: 'unreadable' };

  // NFKC over the whole text would also turn `²` and `①` into digits.
  const numberText = trimmedText
    .replace(FULL_WIDTH_ASCII, (character) => character.normalize('NFKC'))
    .replace(CURRENCY_AFFIX, '')
    .trim();
  if (NEGATIVE_NUMBER.test(numberText)) return { ok: false, error: 'negative' };

  const digits =
    splitDigits(numberText, decimalSeparator) ??
    splitDigits(numberText, decimalSeparator === '.' ? ',' : '.');
  if (!digits) return { ok: false, error: 'unreadable' };
  if (digits.fractionDigits.length > 2) return { ok: false, error: 'tooPrecise' };
  if (digits.integerDigits.length > MAX_INTEGER_DIGIT_COUNT) return { ok: false, error: 'tooLarge' };
  return { ok: true, amount: `${digits.integerDigits}.${digits.fractionDigits.padEnd(2, '0')}` };
}

/** Returns the stored form of typed text, or null when `readAmount` refuses it. */
export function parseAmount(text: string, decimalSeparator: DecimalSeparator): string | null {
  const result = readAmount(text, decimalSeparator);
  return result.ok ? result.amount : null;
}

/** `amount` is a stored amount, which always has two fraction digits. */
export function toHundredths(amount: string): number {
  return Number(amount.replace('.', ''));
}

export function fromHundredths(hundredths: number): string {
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** Returns the total in hundredths. */
export function sumAmounts(records: readonly { amount: string }[]): number {
  return records.reduce((total, record) => total + toHundredths(record.amount), 0);
}
