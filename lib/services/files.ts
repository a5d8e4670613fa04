export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export type FilePickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'tooLarge' };

export interface Files {
  /** Opens the system picker. A file above `maxByteCount` is not read. The cached copy is always deleted. */
  pick(maxByteCount: number): Promise<FilePickResult>;
  /** Opens the share sheet. Resolves in the same way whether the user saves or cancels. */
  share(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
  /** Deletes the cached copies of shared files. */
  removeExports(): Promise<void>;
}
