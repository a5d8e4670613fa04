import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getTint } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const TONES = {
  info: { color: 'primary', icon: 'information-outline' },
  success: { color: 'success', icon: 'check-circle-outline' },
  warning: { color: 'warning', icon: 'alert-outline' },
  error: { color: 'error', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons, drawn in a wrapping row below the text. */
  children?: ReactNode;
}

/** A tinted banner. A screen reader announces an error as it appears. */
export function Notice({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color } = TONES[tone];
  useAnnouncement(tone === 'error' ? (title ?? message) : undefined);
  return (
    <View className="overflow-hidden rounded-tile bg-surface">
      <View className="gap-2 px-3 py-2.5" style={{ backgroundColor: getTint(colors[color]) }}>
        <View className="flex-row gap-2.5">
          <Icon name={icon} color={color} />
          <View className="flex-1 justify-center gap-0.5">
            {title ? (
              <Text variant="rowTitle" color={color}>
                {title}
              </Text>
            ) : null}
            {message ? <Text variant="detail">{message}</Text> : null}
          </View>
        </View>
        {children ? <View className="flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
