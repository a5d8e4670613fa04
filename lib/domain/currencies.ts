import { listSearchTerms, normalizeSearchText } from './search-text';

interface Currency {
  code: string;
  name: string;
}

/**
 * Lists the currencies whose code or name contains every term of `query`, with `pinnedCodes` first. A pinned
 * code that `namesByCode` lacks is still listed, under its code.
 */
export function searchCurrencies(
  namesByCode: Record<string, string>,
  pinnedCodes: string[],
  query: string,
): Currency[] {
  const terms = listSearchTerms(query);
  return [...new Set([...pinnedCodes, ...Object.keys(namesByCode)])]
    .map((code) => ({ code, name: namesByCode[code] ?? code }))
    .filter(({ code, name }) => terms.every((term) => normalizeSearchText(`${code} ${name}`).includes(term)));
}
