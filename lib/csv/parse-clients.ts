import type { DateOrder } from '@/constants/csv';
import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@/constants/limits';
import { type ImportedClient, importedClientSchema } from '@/lib/domain/client-import';

import { parseList, unescapeCell } from './cell-text';
import type { ClientField, ColumnIndexes } from './client-headers';
import { type BirthdayReading, parseBirthday } from './parse-birthday';
import { readClientTable, type Row, type TableError } from './read-table';

/** A row that is not imported. `value` is the text of the offending cell, and `issue` a schema message. */
export type RowError = { rowNumber: number; name: string } & (
  | { code: 'missingName' | 'extraCells' }
  | { code: 'invalidBirthday' | 'corruptPhoneNumber'; value: string }
  | { code: 'tooLong'; field: keyof ImportedClient; issue: string }
);

export interface ClientCsv {
  clients: ImportedClient[];
  /** One `TableError`, with no clients, or one `RowError` for each invalid row. */
  errors: (TableError | RowError)[];
  /** The headers of columns that are not imported. */
  ignoredColumns: string[];
  /** True when `dateOrder` decided at least one birthday. */
  hasAmbiguousDates: boolean;
  /** True when another birthday is valid only against `dateOrder`, which suggests that it is the wrong one. */
  hasContraryDates: boolean;
}

type RowResult =
  | { ok: true; client: ImportedClient; orderUse?: BirthdayReading['orderUse'] }
  | { ok: false; error: RowError };

const LIST_FIELDS = ['drinks', 'topics'] as const;
/** The longest valid list as exported: each character takes two code units, and each item quotes and a separator. */
const MAX_LIST_CELL_LENGTH = MAX_TAG_COUNT * (2 * MAX_TAG_LENGTH + 4);
/** What people type for a birthday that they do not know. */
const PLACEHOLDER_PATTERN = /^(?:[-–—−ー－?？]+|#?n\/a|null|none|unknown|不明|なし)$/i;
/** A spreadsheet saves a long number as `8.19012E+11`, which has lost its last digits. */
const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?e\+\d+$/i;

export function isTableError(error: TableError | RowError): error is TableError {
  return !('name' in error);
}

/** Joins separate given and family names in the order of their columns. */
function readName(cells: string[], { name, givenName, familyName }: ColumnIndexes): string {
  const nameCells = cells.filter(
    (cell, index) => cell !== '' && [name, givenName, familyName].includes(index),
  );
  return nameCells.map(unescapeCell).join(' ');
}

function parseRow(row: Row, indexes: ColumnIndexes, columnCount: number, dateOrder: DateOrder): RowResult {
  const { rowNumber, cells } = row;
  const name = readName(cells, indexes);
  // An unquoted delimiter inside a value shifts every later cell into the wrong column.
  if (cells.slice(columnCount).some(Boolean))
    return { ok: false, error: { rowNumber, name, code: 'extraCells' } };
  if (name === '') return { ok: false, error: { rowNumber, name, code: 'missingName' } };

  function readCell(field: ClientField): string | undefined {
    const cell = cells[indexes[field] ?? -1];
    return cell ? unescapeCell(cell) : undefined;
  }

  // Refused before it is split, so that a huge cell costs no time.
  const oversizedField = LIST_FIELDS.find((field) => (readCell(field)?.length ?? 0) > MAX_LIST_CELL_LENGTH);
  if (oversizedField) {
    const issue = `validation.tooMany:${MAX_TAG_COUNT}`;
    return { ok: false, error: { rowNumber, name, code: 'tooLong', field: oversizedField, issue } };
  }

  const birthdayText = readCell('birthday')?.replace(PLACEHOLDER_PATTERN, '');
  const reading = birthdayText ? parseBirthday(birthdayText, dateOrder) : undefined;
  if (birthdayText && !reading) {
    return { ok: false, error: { rowNumber, name, code: 'invalidBirthday', value: birthdayText } };
  }
  const phoneNumber = readCell('phoneNumber');
  if (phoneNumber && SCIENTIFIC_NOTATION_PATTERN.test(phoneNumber)) {
    return { ok: false, error: { rowNumber, name, code: 'corruptPhoneNumber', value: phoneNumber } };
  }

  const result = importedClientSchema.safeParse({
    name,
    phoneticName: readCell('phoneticName'),
    birthday: reading?.birthday,
    phoneNumber,
    drinks: parseList(readCell('drinks') ?? ''),
    topics: parseList(readCell('topics') ?? ''),
    warningNote: readCell('warningNote'),
    notes: readCell('notes'),
  });
  if (result.success) return { ok: true, client: result.data, orderUse: reading?.orderUse };
  const [{ path, message }] = result.error.issues;
  const field = path[0] as keyof ImportedClient;
  return { ok: false, error: { rowNumber, name, code: 'tooLong', field, issue: message } };
}

/** Reads a client spreadsheet as docs/csv.md describes. An invalid row does not affect the others. */
export function parseClientCsv(text: string, options: { dateOrder: DateOrder }): ClientCsv {
  const table = readClientTable(text);
  if (!table.ok)
    return {
      clients: [],
      errors: [table.error],
      ignoredColumns: [],
      hasAmbiguousDates: false,
      hasContraryDates: false,
    };

  const { cells: headers, columnIndexes } = table.header;
  const usedIndexes = Object.values(columnIndexes);
  const results = table.rows.map((row) => parseRow(row, columnIndexes, headers.length, options.dateOrder));
  return {
    clients: results.flatMap((result) => (result.ok ? [result.client] : [])),
    errors: results.flatMap((result) => (result.ok ? [] : [result.error])),
    ignoredColumns: headers.filter((header, index) => header !== '' && !usedIndexes.includes(index)),
    hasAmbiguousDates: results.some((result) => result.ok && result.orderUse === 'decided'),
    hasContraryDates: results.some((result) => result.ok && result.orderUse === 'overruled'),
  };
}
