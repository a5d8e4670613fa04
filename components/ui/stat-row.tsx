import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './text';

interface StatRowProps {
  stats: { label: string; value: string; color?: ColorName }[];
}

/** Figures side by side, each above its label. They wrap when they are too long for one line. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible className="max-w-full grow items-center gap-0.5 px-1">
          <Text variant="title" color={color} isTabular className="text-center">
            {value}
          </Text>
          <Text variant="caption" color="muted" className="min-w-[72px] text-center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
