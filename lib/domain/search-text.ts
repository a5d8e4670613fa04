const LATIN_LETTER_WITH_ACCENTS = /([a-z])[\u0300-\u036f]+/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;
const SPACE_BETWEEN_JAPANESE_CHARACTERS = /([\u3005-\u9fff]) (?=[\u3005-\u9fff])/g;

/** Characters that have no Unicode decomposition into the plain form that a user types. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
};
const CHARACTER_WITH_PLAIN_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * Returns a form of `text` for comparison that ignores case, Latin accents, character width, hiragana versus
 * katakana, repeated white space, and the optional space between Japanese words. Voiced kana stay distinct.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(LATIN_LETTER_WITH_ACCENTS, '$1')
    .replace(CHARACTER_WITH_PLAIN_FORM, (character) => PLAIN_FORMS[character])
    .normalize('NFC')
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET))
    .replace(/\s+/g, ' ')
    .replace(SPACE_BETWEEN_JAPANESE_CHARACTERS, '$1')
    .trim();
}

/** Splits `query` into normalized terms. A blank query has none. */
export function listSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}
