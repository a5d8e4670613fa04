import Papa from 'papaparse';

import { MAX_CSV_ROW_COUNT } from '@/constants/csv';

import { type ColumnIndexes, isExplicitNameHeader, matchHeader } from './client-headers';

const DELIMITERS = [',', ';', '\t'];
/** The header must be among this many first rows that are not empty. */
const HEADER_SEARCH_ROW_COUNT = 20;
const HEADER_SEARCH_LENGTH = 20_000;
/** Counts empty rows too, of which a spreadsheet can save a million below its content. */
const MAX_PARSED_ROW_COUNT = 5 * MAX_CSV_ROW_COUNT;
/** Closes a table that was copied from a chat or a Markdown note. */
const CODE_FENCE = '```';
const CONTENT_PATTERN = /[^\s,;"]/;

export interface Row {
  /** As a spreadsheet numbers it: from 1, counting empty rows. */
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

interface Header extends Row {
  delimiter: string;
  columnIndexes: ColumnIndexes;
}

export type TableError =
  { code: 'noNameColumn' | 'tooManyRows' } | { code: 'unclosedQuote'; rowNumber: number };

/** Parses until it has `maxRowCount` rows that are not empty. `rest` is the text that it did not reach. */
function readRows(text: string, delimiter: string, maxRowCount: number): { rows: Row[]; rest: string } {
  const rows: Row[] = [];
  let rowNumber = 0;
  let cursor = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first step.
    fastMode: false,
    step: ({ data, errors, meta }, parser) => {
      rowNumber += 1;
      cursor = meta.cursor;
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== ''))
        rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount || rowNumber === MAX_PARSED_ROW_COUNT) parser.abort();
    },
  });
  return { rows, rest: text.slice(cursor) };
}

/** The header is the row that names the most fields under any delimiter, so a title above it is skipped. */
function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    readRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter, HEADER_SEARCH_ROW_COUNT).rows.flatMap((row) => {
      const columnIndexes = matchHeader(row.cells);
      return columnIndexes ? [{ ...row, delimiter, columnIndexes }] : [];
    }),
  );
  const countFields = ({ columnIndexes }: Header): number => Object.keys(columnIndexes).length;
  return candidates.sort((first, second) => countFields(second) - countFields(first)).at(0);
}

function isRepeatedHeader({ cells }: Row, header: Header): boolean {
  if (header.cells.every((cell, index) => cell === (cells[index] ?? ''))) return true;
  // With one column, a title such as `Customer` is taken for the header, and the real one follows it.
  return Object.keys(header.columnIndexes).length === 1 && isExplicitNameHeader(cells.join(''));
}

export function readClientTable(
  text: string,
): { ok: true; header: Header; rows: Row[] } | { ok: false; error: TableError } {
  // Papaparse drops a byte-order mark without counting it in its cursor.
  const normalizedText = text.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);
  if (!header) return { ok: false, error: { code: 'noNameColumn' } };

  const parsed = readRows(normalizedText, header.delimiter, HEADER_SEARCH_ROW_COUNT + MAX_CSV_ROW_COUNT);
  const rows = parsed.rows.filter(({ rowNumber }) => rowNumber > header.rowNumber);
  if (rows.length > MAX_CSV_ROW_COUNT || CONTENT_PATTERN.test(parsed.rest)) {
    return { ok: false, error: { code: 'tooManyRows' } };
  }

  // An unclosed quote makes every later row part of one cell, so the whole file is refused.
  const brokenRow = [header, ...rows].find((row) => row.hasQuoteError);
  if (brokenRow) return { ok: false, error: { code: 'unclosedQuote', rowNumber: brokenRow.rowNumber } };

  const dataRows = rows.filter((row) => !isRepeatedHeader(row, header) && row.cells.join('') !== CODE_FENCE);
  return { ok: true, header, rows: dataRows };
}
