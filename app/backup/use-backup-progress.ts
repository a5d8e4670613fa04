import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { BackupProgress, BackupStep, ProgressListener } from '@/lib/backup/progress';

interface BackupProgressState {
  /** Undefined while no task runs. */
  progress: BackupProgress | undefined;
  /** Does nothing while another task runs: the keyboard's Done key and the button can both submit. */
  runTask(task: (onProgress: ProgressListener) => Promise<void>): Promise<void>;
}

export function useBackupProgress(firstStep: BackupStep): BackupProgressState {
  const [progress, setProgress] = useState<BackupProgress>();
  const isRunningRef = useRef(false);

  async function runTask(task: (onProgress: ProgressListener) => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    Keyboard.dismiss();
    setProgress({ step: firstStep, fraction: 0 });
    await task(setProgress).finally(() => {
      isRunningRef.current = false;
      setProgress(undefined);
    });
  }

  return { progress, runTask };
}
