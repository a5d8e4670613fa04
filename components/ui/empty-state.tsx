import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { type IconName, IconTile } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title?: string;
  message: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, iconColor, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-4 px-4 py-8">
      <IconTile name={icon} color={iconColor} size={68} />
      <View className="max-w-[320px] gap-1">
        {title ? (
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
        ) : null}
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
