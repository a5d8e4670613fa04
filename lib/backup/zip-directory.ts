/**
 * JSZip does not expose an entry's compression method, and finds a truncated file no different from a foreign
 * one. These functions read the few zip fields that answer both questions before any content is extracted.
 */

interface ZipEntry {
  name: string;
  isStored: boolean;
}

/** Sizes and field offsets of the zip records, from section 4.3 of PKWARE's APPNOTE. */
const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26 };
const CENTRAL_HEADER = { size: 46, method: 10, nameLength: 28, extraLength: 30, commentLength: 32 };
const END_RECORD = { signature: 0x06054b50, size: 22, directorySize: 12, directoryOffset: 16 };
const STORED_METHOD = 0;
const MAX_NAME_LENGTH = 64;

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readName(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + Math.min(length, MAX_NAME_LENGTH)));
}

/** Returns the name of the entry at the start of the file, which survives truncation. */
export function readFirstEntryName(bytes: Uint8Array): string | undefined {
  const view = createView(bytes);
  if (bytes.length < LOCAL_HEADER.size || view.getUint32(0, true) !== LOCAL_HEADER.signature)
    return undefined;
  return readName(bytes, LOCAL_HEADER.size, view.getUint16(LOCAL_HEADER.nameLength, true));
}

/** Lists the first `maxEntryCount` entries, or none when the file does not end with a central directory. */
export function listZipEntries(bytes: Uint8Array, maxEntryCount: number): ZipEntry[] {
  const view = createView(bytes);
  const endOffset = bytes.length - END_RECORD.size;
  if (endOffset < 0 || view.getUint32(endOffset, true) !== END_RECORD.signature) return [];

  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  if (offset + view.getUint32(endOffset + END_RECORD.directorySize, true) !== endOffset) return [];

  const entries: ZipEntry[] = [];
  while (entries.length < maxEntryCount && offset + CENTRAL_HEADER.size <= endOffset) {
    const readField = (fieldOffset: number): number => view.getUint16(offset + fieldOffset, true);
    const nameLength = readField(CENTRAL_HEADER.nameLength);
    entries.push({
      name: readName(bytes, offset + CENTRAL_HEADER.size, nameLength),
      isStored: readField(CENTRAL_HEADER.method) === STORED_METHOD,
    });
    offset +=
      CENTRAL_HEADER.size +
      nameLength +
      readField(CENTRAL_HEADER.extraLength) +
      readField(CENTRAL_HEADER.commentLength);
  }
  return entries;
}
