import JSZip from 'jszip';

import type { BackupFailure } from './format';
import { listZipEntries, readFirstEntryName } from './zip-directory';

const HEADER_ENTRY_NAME = 'header.json';
const DATA_ENTRY_NAME = 'data.bin';
const ENTRY_NAMES = [HEADER_ENTRY_NAME, DATA_ENTRY_NAME];
/** Enough to recognise a backup that an archiver repacked together with its own metadata files. */
const MAX_LISTED_ENTRY_COUNT = 16;

export interface Container {
  headerBytes: Uint8Array;
  dataBytes: Uint8Array;
}

export function writeContainer({ headerBytes, dataBytes }: Container): Promise<Uint8Array> {
  return new JSZip()
    .file(HEADER_ENTRY_NAME, headerBytes)
    .file(DATA_ENTRY_NAME, dataBytes)
    .generateAsync({ type: 'uint8array', compression: 'STORE' });
}

/** Rejects when a record is malformed or a checksum differs. */
async function extractEntries(bytes: Uint8Array): Promise<Container> {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const [headerBytes, dataBytes] = await Promise.all(
    ENTRY_NAMES.map((name) => zip.files[name].async('uint8array')),
  );
  return { headerBytes, dataBytes };
}

/** The checksums are what tells a damaged file from a wrong password: both fail authentication alike. */
export async function readContainer(
  bytes: Uint8Array,
): Promise<({ ok: true } & Container) | BackupFailure<'notBackup' | 'damaged' | 'unsupported'>> {
  const entries = listZipEntries(bytes, MAX_LISTED_ENTRY_COUNT);
  if (!ENTRY_NAMES.every((name) => entries.some((entry) => entry.name === name))) {
    return { ok: false, reason: readFirstEntryName(bytes) === HEADER_ENTRY_NAME ? 'damaged' : 'notBackup' };
  }
  if (entries.length > ENTRY_NAMES.length || entries.some((entry) => !entry.isStored)) {
    return { ok: false, reason: 'unsupported' };
  }
  try {
    return { ok: true, ...(await extractEntries(bytes)) };
  } catch {
    return { ok: false, reason: 'damaged' };
  }
}
