import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Omit when the text beside the bar already gives its value. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'primary', label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  const accessibilityProps = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percentage,
      } as const)
    : {};
  return (
    <View className="h-2 overflow-hidden rounded-full bg-surfaceAlt" {...accessibilityProps}>
      <View
        className="h-2 rounded-full"
        style={{ width: `${percentage}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
