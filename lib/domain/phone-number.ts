/** Digits with the spaces, brackets, dots and dashes (the Japanese prolonged sound mark included) between them. */
const PHONE_NUMBER = /\+?\(?\d[\d\s().\-\u2010-\u2015\u2212\u30fc]*/;
const NATIONAL_PREFIX_AFTER_COUNTRY_CODE = /^(\+\d+\s*)\(0\)/;

/**
 * Returns the first number in `text` as digits with an optional leading `+`, for a `tel:` or `sms:` URL.
 * A label or an extension is left out. Returns undefined when `text` has no digit.
 */
export function toDialString(text: string): string | undefined {
  return PHONE_NUMBER.exec(text.normalize('NFKC'))?.[0]
    .replace(NATIONAL_PREFIX_AFTER_COUNTRY_CODE, '$1')
    .replace(/[^\d+]/g, '');
}
