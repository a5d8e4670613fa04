import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, getTint } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, color = 'primary', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      className="flex-row items-center gap-1 rounded-badge px-2 py-[3px]"
      style={{ backgroundColor: getTint(colors[color]) }}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="badge" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
});
