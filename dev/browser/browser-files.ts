import type { FilePickResult, Files, SharedFile } from '@/lib/services/files';

let downloadUrl: string | undefined;

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

async function pickFile(maxByteCount: number): Promise<FilePickResult> {
  const file = await chooseFile();
  if (!file) return { status: 'cancelled' };
  if (file.size > maxByteCount) return { status: 'tooLarge' };
  return { status: 'picked', file: { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) } };
}

async function removeExports(): Promise<void> {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = undefined;
}

async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  await removeExports();
  downloadUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: mimeType }));
  const link = document.createElement('a');
  link.href = downloadUrl;
  link.download = name;
  link.click();
}

/** A file input stands in for the system picker, and a download for the share sheet. */
export const browserFiles: Files = { pick: pickFile, share: downloadFile, removeExports };
