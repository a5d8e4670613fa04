import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-app-store';

export interface StepProgress {
  stepIndex: number;
  stepCount: number;
}

export function StepIndicator({
  stepIndex,
  stepCount,
  isOnBrand,
}: StepProgress & { isOnBrand?: boolean }): ReactElement {
  const { t } = useFormatter();
  const currentClassName = isOnBrand ? 'w-6 bg-accent' : 'w-6 bg-primary';
  const otherClassName = isOnBrand ? 'w-2 bg-onBrand opacity-30' : 'w-2 bg-muted opacity-30';
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount })}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx('h-2 rounded-full', index === stepIndex ? currentClassName : otherClassName)}
        />
      ))}
    </View>
  );
}
