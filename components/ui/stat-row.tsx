import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Text } from './text';

/** Below this window width, three six-digit yen amounts fit on one line only in smaller type. */
const COMPACT_WINDOW_WIDTH = 360;

interface StatRowProps {
  stats: { label: string; value: string; color?: ColorName }[];
}

/** Figures side by side, each above its label. They wrap when they are too long for one line. */
export function StatRow({ stats }: StatRowProps): ReactElement {
  const isCompact = useWindowDimensions().width < COMPACT_WINDOW_WIDTH;
  return (
    <View className="flex-row flex-wrap gap-y-2">
      {stats.map(({ label, value, color }) => (
        <View key={label} accessible className="max-w-full grow items-center gap-0.5 px-0.5">
          <Text variant={isCompact ? 'rowTitle' : 'title'} color={color} isTabular className="text-center">
            {value}
          </Text>
          <Text
            variant="caption"
            color="muted"
            className={isCompact ? 'text-center' : 'min-w-[84px] text-center'}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
