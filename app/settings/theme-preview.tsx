import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ThemeName } from '@/constants/appearance';
import { createTheme, getTint } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const BAR_HEIGHTS = [12, 20, 16, 28, 22];

/** A miniature screen in the colours of `name`, in the current light or dark scheme. */
export function ThemePreview({ name }: { name: ThemeName }): ReactElement {
  const { colors } = createTheme(name, useTheme().colorScheme);
  const cardStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View className="gap-1.5 overflow-hidden rounded-tile p-2" style={{ backgroundColor: colors.background }}>
      <View
        className="absolute -left-8 -top-10 h-24 w-24 rounded-full"
        style={{ backgroundColor: getTint(colors.primary) }}
      />
      <View className="flex-row items-center justify-between">
        <View className="h-1.5 w-2/5 rounded-full" style={{ backgroundColor: colors.foreground }} />
        <View className="h-3.5 w-3.5 rounded-full" style={{ backgroundColor: colors.primary }} />
      </View>
      <View className="flex-row items-end justify-evenly rounded-badge border py-1.5" style={cardStyle}>
        {BAR_HEIGHTS.map((height, index) => (
          <View
            key={height}
            className="w-[11%] rounded-[2px]"
            style={{
              height,
              backgroundColor: index === BAR_HEIGHTS.length - 1 ? colors.accent : colors.primary,
            }}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-1.5 rounded-badge border p-1.5" style={cardStyle}>
        <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: colors.accent }} />
        <View className="h-1 w-1/2 rounded-full" style={{ backgroundColor: colors.muted }} />
      </View>
    </View>
  );
}
