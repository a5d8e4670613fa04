import type { Files, PickedFile, SharedFile } from '@/lib/services/files';

export interface FakeFiles extends Files {
  /** The file that the user picks next. Undefined cancels the picker. */
  nextPickedFile: PickedFile | undefined;
  sharedFiles: SharedFile[];
}

export function createFakeFiles(): FakeFiles {
  const files: FakeFiles = {
    nextPickedFile: undefined,
    sharedFiles: [],
    async pick(maxByteCount) {
      const file = files.nextPickedFile;
      if (!file) return { status: 'cancelled' };
      return file.bytes.length > maxByteCount ? { status: 'tooLarge' } : { status: 'picked', file };
    },
    share: async (file) => void files.sharedFiles.push(file),
    removeExports: async () => void (files.sharedFiles = []),
  };
  return files;
}
