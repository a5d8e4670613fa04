import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { getTint } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';

import { Text } from './ui/text';

const SIZES = {
  small: { className: 'h-9 w-9 items-center justify-center rounded-tile', variant: 'detailStrong' },
  medium: { className: 'h-11 w-11 items-center justify-center rounded-tile', variant: 'rowTitle' },
  large: { className: 'h-16 w-16 items-center justify-center rounded-full', variant: 'figure' },
} as const;

interface ClientAvatarProps {
  name: string;
  size?: keyof typeof SIZES;
}

/** Decorative, so its initials keep their size when the phone's text size grows. */
export const ClientAvatar = memo(function ClientAvatar({
  name,
  size = 'medium',
}: ClientAvatarProps): ReactElement {
  const { formatInitials } = useFormatter();
  const { colors } = useTheme();
  const { className, variant } = SIZES[size];
  return (
    <View aria-hidden className={className} style={{ backgroundColor: getTint(colors.primary) }}>
      <Text variant={variant} color="primary" allowFontScaling={false} numberOfLines={1}>
        {formatInitials(name)}
      </Text>
    </View>
  );
});
