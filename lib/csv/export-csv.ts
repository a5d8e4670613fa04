import Papa from 'papaparse';

import type { CsvTableName } from '@/constants/csv';
import { type Collection, type Identified, listRecords } from '@/lib/domain/collection';
import type { Dataset } from '@/lib/domain/dataset';
import { sortByKey } from '@/lib/domain/sort-by-key';

import { EVALUATED_TEXT_PATTERN } from './cell-text';
import {
  APPOINTMENT_COLUMNS,
  CLIENT_COLUMNS,
  type Columns,
  DEDUCTION_COLUMNS,
  EARNING_COLUMNS,
  type ExportContext,
  VENUE_COLUMNS,
} from './export-columns';

function mapById<Item extends Identified>(collection: Collection<Item>): Map<string, Item> {
  return new Map(listRecords(collection).map((record) => [record.id, record]));
}

function formatTable<Item extends Identified>(
  collection: Collection<Item>,
  columns: Columns<Item>,
  getSortKey: (record: Item) => string,
  context: ExportContext,
): string {
  const cellGetters = Object.values(columns);
  const records = sortByKey(listRecords(collection), (record) => `${getSortKey(record)} ${record.id}`);
  const rows = records.map((record) => cellGetters.map((getCell) => getCell(record, context)));
  const text = Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: EVALUATED_TEXT_PATTERN });
  // Excel reads a file without a byte-order mark in the system's legacy encoding.
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}

/** Returns the text of one CSV file, with the real values whatever the discreet mode. */
export function formatCsv(dataset: Dataset, tableName: CsvTableName): string {
  const context = {
    currency: dataset.settings.currency,
    clients: mapById(dataset.clients),
    venues: mapById(dataset.venues),
    repeatRules: mapById(dataset.repeatRules),
  };
  switch (tableName) {
    case 'appointments':
      return formatTable(dataset.appointments, APPOINTMENT_COLUMNS, ({ startAt }) => startAt, context);
    case 'clients':
      return formatTable(dataset.clients, CLIENT_COLUMNS, ({ name }) => name, context);
    case 'earnings':
      return formatTable(
        dataset.earnings,
        EARNING_COLUMNS,
        ({ date, createdAt }) => date + createdAt,
        context,
      );
    case 'deductions':
      return formatTable(dataset.deductions, DEDUCTION_COLUMNS, ({ date }) => date, context);
    case 'venues':
      return formatTable(dataset.venues, VENUE_COLUMNS, ({ name }) => name, context);
  }
}
