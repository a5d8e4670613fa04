export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface SharedFile extends PickedFile {
  mimeType: string;
}

export type FilePickResult = { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'tooLarge' };

export interface Files {
  /** Opens the system picker. A file above `maxByteCount` is not read. The cached copy is always deleted. */
  pick(maxByteCount: number): Promise<FilePickResult>;
  /**
   * Opens the share sheet, and deletes the cached copy of the previously shared file.
   * Resolves in the same way whether the user saves or cancels.
   */
  share(file: SharedFile): Promise<void>;
  /** Deletes the cached copies of shared and picked files. */
  removeExports(): Promise<void>;
}
