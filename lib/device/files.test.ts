import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { deviceFiles } from './files';

const mockDisk = new Map<string, Uint8Array>();
const mockReadBytes = jest.fn(async (uri: string) => mockDisk.get(uri));

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...segments: string[]) {
      this.uri = segments.join('/');
    }
    listUris(): string[] {
      return [...mockDisk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    }
    get exists(): boolean {
      return this.listUris().length > 0;
    }
    get size(): number {
      return mockDisk.get(this.uri)?.length ?? 0;
    }
    bytes(): Promise<Uint8Array | undefined> {
      return mockReadBytes(this.uri);
    }
    create(): void {
      if (this.exists) throw new Error(`${this.uri} already exists`);
    }
    write(bytes: Uint8Array): void {
      mockDisk.set(this.uri, bytes);
    }
    delete(): void {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      this.listUris().forEach((uri) => mockDisk.delete(uri));
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const PICKED_URI = 'file:///cache/DocumentPicker/0001.csv';
const CSV_FILE = { name: 'clients.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) };

function arrangePickedFile(): void {
  mockDisk.set(PICKED_URI, CSV_FILE.bytes);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: CSV_FILE.name, uri: PICKED_URI, lastModified: 0 }],
  });
}

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

describe('pick', () => {
  it('returns the bytes and deletes the cached copy', async () => {
    arrangePickedFile();

    expect(await deviceFiles.pick(3)).toEqual({
      status: 'picked',
      file: { name: 'clients.csv', bytes: Uint8Array.of(1, 2, 3) },
    });
    expect(mockDisk.size).toBe(0);
  });

  it('deletes a file above maxByteCount without reading it', async () => {
    arrangePickedFile();

    expect(await deviceFiles.pick(2)).toEqual({ status: 'tooLarge' });
    expect(mockReadBytes).not.toHaveBeenCalled();
    expect(mockDisk.size).toBe(0);
  });

  it('deletes the cached copy when reading fails', async () => {
    arrangePickedFile();
    mockReadBytes.mockRejectedValueOnce(new Error('I/O error'));

    await expect(deviceFiles.pick(3)).rejects.toThrow('I/O error');
    expect(mockDisk.size).toBe(0);
  });

  it('reports a cancelled picker', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pick(3)).toEqual({ status: 'cancelled' });
  });
});

describe('share', () => {
  it('keeps the file after the share sheet closes', async () => {
    await deviceFiles.share(CSV_FILE);

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/exports/clients.csv', { mimeType: 'text/csv' });
    expect(mockDisk.get('file:///cache/exports/clients.csv')).toEqual(Uint8Array.of(1, 2, 3));
  });

  it('deletes the previously shared file', async () => {
    await deviceFiles.share(CSV_FILE);
    await deviceFiles.share({ ...CSV_FILE, name: 'earnings.csv' });

    expect([...mockDisk.keys()]).toEqual(['file:///cache/exports/earnings.csv']);
  });
});

describe('removeExports', () => {
  it('deletes shared files and an abandoned picked copy, and nothing else', async () => {
    await deviceFiles.share(CSV_FILE);
    arrangePickedFile();
    mockDisk.set('file:///cache/font.ttf', Uint8Array.of(0));

    await deviceFiles.removeExports();

    expect([...mockDisk.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  it('succeeds when nothing was exported', async () => {
    await expect(deviceFiles.removeExports()).resolves.toBeUndefined();
  });
});
