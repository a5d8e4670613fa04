import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => unknown;
  /** Omit for a chip that is an action and not a choice. */
  isSelected?: boolean;
  isMultiSelect?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  trailing?: ReactNode;
}

/** 34 points high inside a 44-point touch area, so rows of chips need no vertical gap. */
export function Chip({
  label,
  accessibilityLabel = label,
  onPress,
  isSelected,
  isMultiSelect,
  icon,
  iconColor = 'muted',
  trailing,
}: ChipProps): ReactElement {
  const choiceRole = isMultiSelect ? 'checkbox' : 'radio';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : choiceRole}
      aria-checked={isSelected}
      onPress={onPress}
      className="max-w-full py-[5px]"
    >
      <View
        className={clsx(
          'min-h-[34px] min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        {icon && <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : iconColor} />}
        <Text
          variant="detailStrong"
          color={isSelected ? 'onPrimary' : 'muted'}
          numberOfLines={1}
          className="shrink"
        >
          {label}
        </Text>
        {trailing}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: { value: Value; label: string; icon?: IconName; iconColor?: ColorName }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A wrapping row of chips of which exactly one is selected. */
export function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map(({ value: optionValue, ...option }) => (
        <Chip
          key={option.label}
          {...option}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </View>
  );
}
