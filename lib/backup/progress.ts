import { yieldToRenderer } from '@/lib/services/yield-to-renderer';

/** Each step in the order of export. Import runs `key`, `cipher`, `records`. */
export type BackupStep = 'records' | 'key' | 'cipher';

export interface BackupProgress {
  step: BackupStep;
  /** The completed part of `step`, from 0 to 1. `cipher` is one library call and reports only 0. */
  fraction: number;
}

export type ProgressListener = (progress: BackupProgress) => void;

/** The longest time for which a divisible step blocks the JavaScript thread. */
export const TIME_SLICE_MS = 100;

/** Resolves once `progress` can have been drawn. */
export function reportProgress(onProgress: ProgressListener, progress: BackupProgress): Promise<void> {
  onProgress(progress);
  return yieldToRenderer();
}
