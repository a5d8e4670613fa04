import { useMemo, useState } from 'react';

import type { CsvEncoding, DateOrder } from '@/constants/csv';
import { useFormatter } from '@/hooks/use-app-store';
import { getDateOrder } from '@/lib/csv/date-order';
import { decodeText } from '@/lib/csv/decode-text';
import { type ClientCsv, parseClientCsv } from '@/lib/csv/parse-clients';

export interface ClientCsvReading {
  /** Undefined when the bytes are not valid in `encoding`. */
  csv: ClientCsv | undefined;
  encoding: CsvEncoding;
  setEncoding(encoding: CsvEncoding): void;
  dateOrder: DateOrder;
  setDateOrder(dateOrder: DateOrder): void;
}

/** Reads `bytes` as UTF-8 in the phone's date order, until the user chooses otherwise. */
export function useClientCsv(bytes: Uint8Array): ClientCsvReading {
  const { deviceLocale } = useFormatter();
  const [encoding, setEncoding] = useState<CsvEncoding>('utf-8');
  const [dateOrder, setDateOrder] = useState(() => getDateOrder(deviceLocale.languageTag));
  const csv = useMemo(() => {
    const text = decodeText(bytes, encoding);
    return text === undefined ? undefined : parseClientCsv(text, { dateOrder });
  }, [bytes, encoding, dateOrder]);
  return { csv, encoding, setEncoding, dateOrder, setDateOrder };
}
