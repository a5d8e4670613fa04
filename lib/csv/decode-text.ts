import { TextDecoder } from '@exodus/bytes/encoding.js';

import type { CsvEncoding } from '@/constants/csv';

/** Returns undefined when `bytes` is not valid in `encoding`. The runtime's own decoder knows only UTF-8. */
export function decodeText(bytes: Uint8Array, encoding: CsvEncoding): string | undefined {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    return undefined;
  }
}
