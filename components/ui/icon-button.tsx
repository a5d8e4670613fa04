import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  outlined: { className: 'border border-border bg-surface', color: 'foreground' },
  filled: { className: 'bg-primary', color: 'onPrimary' },
  plain: { className: '', color: 'muted' },
  onBrand: { className: '', color: 'onBrand' },
} satisfies Record<string, { className: string; color: ColorName }>;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
  /** Makes the button a switch. */
  isOn?: boolean;
}

/** A 36-point circle inside a 44-point touch area. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isDisabled,
  isOn,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center"
    >
      <View className={clsx('h-9 w-9 items-center justify-center rounded-full', className)}>
        <Icon name={icon} size={21} color={color} />
      </View>
    </Touchable>
  );
}
