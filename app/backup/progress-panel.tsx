import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';
import type { BackupProgress, BackupStep } from '@/lib/backup/progress';

const STEP_ORDERS: Record<'export' | 'import', BackupStep[]> = {
  export: ['records', 'key', 'cipher'],
  import: ['key', 'cipher', 'records'],
};
/** Each step's approximate share of the time with a few years of records. */
const STEP_WEIGHTS: Record<BackupStep, number> = { records: 0.1, key: 0.7, cipher: 0.2 };

interface ProgressPanelProps {
  direction: keyof typeof STEP_ORDERS;
  progress: BackupProgress;
}

/** The spinner is native, so it keeps turning while the cipher blocks the JavaScript thread. */
export function ProgressPanel({ direction, progress }: ProgressPanelProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const title = t(`backup.progress.${direction}.title`);
  const steps = STEP_ORDERS[direction];
  const currentIndex = steps.indexOf(progress.step);
  const completedWeight = steps.slice(0, currentIndex).reduce((sum, step) => sum + STEP_WEIGHTS[step], 0);
  useAnnouncement(title);
  return (
    <View>
      <EmptyState icon="shield-lock-outline" title={title} message={t('backup.progress.hint')} />
      <Card className="gap-3">
        <ProgressBar
          label={title}
          fraction={completedWeight + STEP_WEIGHTS[progress.step] * progress.fraction}
        />
        {steps.map((step, index) => (
          <View key={step} className="flex-row items-center gap-2.5">
            {index === currentIndex ? (
              <ActivityIndicator aria-hidden color={colors.primary} />
            ) : (
              <Icon
                name={index < currentIndex ? 'check-circle' : 'circle-outline'}
                color={index < currentIndex ? 'primary' : 'muted'}
              />
            )}
            <Text color={index > currentIndex ? 'muted' : 'foreground'} className="flex-1">
              {t(`backup.progress.${direction}.${step}`)}
            </Text>
          </View>
        ))}
      </Card>
    </View>
  );
}
