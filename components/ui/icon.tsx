import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, getTint } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
});

/** An icon on a tinted square of side `size`. */
export const IconTile = memo(function IconTile({
  name,
  size = 36,
  color = 'primary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: getTint(colors[color]) }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={color} />
    </View>
  );
});
