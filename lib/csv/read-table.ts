import Papa from 'papaparse';

import { MAX_CSV_ROW_COUNT } from '@/constants/csv';

import { type ColumnIndexes, matchHeader } from './client-headers';

const DELIMITERS = [',', ';', '\t'];
/** The header must be among this many first rows that are not empty. */
const HEADER_SEARCH_ROW_COUNT = 20;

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

/** Returns the first `maxRowCount` rows below `startRowNumber` that are not empty, and parses no further. */
function readRows(text: string, delimiter: string, startRowNumber: number, maxRowCount: number): Row[] {
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // The fast mode splits the whole text before the first step.
    fastMode: false,
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      if (rowNumber <= startRowNumber) return;
      const cells = data.map((cell) => cell.trim());
      if (cells.some((cell) => cell !== ''))
        rows.push({ rowNumber, cells, hasQuoteError: errors.length > 0 });
      if (rows.length === maxRowCount) parser.abort();
    },
  });
  return rows;
}

/** The header is the row that names the most fields under any delimiter, so a title above it is skipped. */
function findHeader(text: string): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    readRows(text, delimiter, 0, HEADER_SEARCH_ROW_COUNT).flatMap((row) => {
      const columnIndexes = matchHeader(row.cells);
      return columnIndexes ? [{ ...row, delimiter, columnIndexes }] : [];
    }),
  );
  const countFields = ({ columnIndexes }: Header): number => Object.keys(columnIndexes).length;
  return candidates.sort((first, second) => countFields(second) - countFields(first)).at(0);
}

export function readClientTable(
  text: string,
): { ok: true; header: Header; rows: Row[] } | { ok: false; error: TableError } {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  const header = findHeader(normalizedText);
  if (!header) return { ok: false, error: { code: 'noNameColumn' } };

  const rows = readRows(normalizedText, header.delimiter, header.rowNumber, MAX_CSV_ROW_COUNT + 1);
  if (rows.length > MAX_CSV_ROW_COUNT) return { ok: false, error: { code: 'tooManyRows' } };

  // A broken quote swallows the rows after it, so no part of the file can be trusted.
  const brokenRow = [header, ...rows].find((row) => row.hasQuoteError);
  if (brokenRow) return { ok: false, error: { code: 'unclosedQuote', rowNumber: brokenRow.rowNumber } };

  const isRepeatedHeader = ({ cells }: Row): boolean =>
    header.cells.every((cell, index) => cell === (cells[index] ?? ''));
  return { ok: true, header, rows: rows.filter((row) => !isRepeatedHeader(row)) };
}
