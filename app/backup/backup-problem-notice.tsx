import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useFormatter } from '@/hooks/use-app-store';
import { type FileProblem, MAX_BACKUP_MEGABYTES } from '@/lib/backup/format';

export type ImportProblem = FileProblem | 'failed';

export function BackupProblemNotice({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useFormatter();
  return (
    <Notice
      tone="error"
      title={t(`backup.problems.${problem}.title`)}
      message={t(`backup.problems.${problem}.message`, { size: MAX_BACKUP_MEGABYTES })}
    />
  );
}
