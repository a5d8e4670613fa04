import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  destructive: { className: 'border border-error', color: 'error' },
  link: { className: '', color: 'primary' },
  quiet: { className: '', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZE_CLASSES = { large: 'min-h-[52px] px-4', inline: 'min-h-11 px-3' };

interface ButtonProps {
  label: string;
  /** Replaces `label` for a screen reader, where the visible text needs its context. */
  accessibilityLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled,
  isLoading,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-button py-2',
        SIZE_CLASSES[size],
        variantClassName,
        className,
      )}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant="rowTitle" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
