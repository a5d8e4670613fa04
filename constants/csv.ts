export const CSV_TABLE_NAMES = ['appointments', 'clients', 'earnings', 'deductions', 'venues'] as const;
export type CsvTableName = (typeof CSV_TABLE_NAMES)[number];

/** WHATWG labels. `utf-16le` is what Windows and Excel call "Unicode". */
export const CSV_ENCODINGS = ['utf-8', 'shift_jis', 'windows-1252', 'utf-16le'] as const;
export type CsvEncoding = (typeof CSV_ENCODINGS)[number];

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const MAX_CSV_MEGABYTES = 10;
export const MAX_CSV_BYTE_COUNT = MAX_CSV_MEGABYTES * 1_000_000;
/** Counts the rows below the header that are not empty. */
export const MAX_CSV_ROW_COUNT = 10_000;
