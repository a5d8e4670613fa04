import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FilePickResult, Files, SharedFile } from '@/lib/services/files';

/** Both are under the cache directory, which no operating-system backup includes. */
const EXPORT_DIRECTORY_NAME = 'exports';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

function removeCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

async function pickFile(maxByteCount: number): Promise<FilePickResult> {
  // Providers report unreliable types for zip and CSV files, so the content decides whether a file is valid.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) return { status: 'cancelled' };

  const [{ name, uri }] = result.assets;
  const cachedCopy = new File(uri);
  try {
    if (cachedCopy.size > maxByteCount) return { status: 'tooLarge' };
    return { status: 'picked', file: { name, bytes: await cachedCopy.bytes() } };
  } finally {
    cachedCopy.delete();
  }
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  removeCacheDirectory(EXPORT_DIRECTORY_NAME);
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(bytes);
  // The file stays, because on Android the receiving app can read it after `shareAsync` resolves.
  await shareAsync(file.uri, { mimeType });
}

async function removeExports(): Promise<void> {
  removeCacheDirectory(EXPORT_DIRECTORY_NAME);
  // A picked copy remains only if the process died while reading it.
  removeCacheDirectory(PICKER_DIRECTORY_NAME);
}

export const deviceFiles: Files = { pick: pickFile, share: shareFile, removeExports };
