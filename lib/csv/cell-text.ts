/** How text is written into a cell, and read back from one. Each pair of functions is an exact inverse. */

/**
 * Text that a spreadsheet would not keep as typed: a formula, or digits that would lose a leading zero or turn
 * into scientific notation. Apostrophes before such text match too, so that escaping stays reversible.
 */
export const EVALUATED_TEXT_PATTERN = /^'*(?:[=+\-@\t\r＝＋－＠]|0\d+$|\d{12,}$)/;

/** Removes the apostrophe that papaparse's `escapeFormulae` puts before `EVALUATED_TEXT_PATTERN`. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && EVALUATED_TEXT_PATTERN.test(cell) ? cell.slice(1) : cell;
}

const SEPARATORS = ',;、，；､\\n';
const NEEDS_QUOTES_PATTERN = new RegExp(`["${SEPARATORS}]`);
const LIST_ITEM_PATTERN = new RegExp(` *"((?:[^"]|"")*)" *(?=[${SEPARATORS}]|$)|[^${SEPARATORS}]+`, 'g');

/** Joins `items` with semicolons. An item that contains a separator is quoted as a CSV field is. */
export function formatList(items: readonly string[]): string {
  return items
    .map((item) => (NEEDS_QUOTES_PATTERN.test(item) ? `"${item.replaceAll('"', '""')}"` : item))
    .join('; ');
}

export function parseList(cell: string): string[] {
  return Array.from(cell.matchAll(LIST_ITEM_PATTERN), ([text, quotedText]: (string | undefined)[]) =>
    (quotedText?.replaceAll('""', '"') ?? text ?? '').trim(),
  ).filter((item) => item !== '');
}
