import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName, IconTile } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

/** From this text size on, a value beside the title would leave it less than a word of width. */
const STACKED_FONT_SCALE = 1.5;

interface RowContentProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  titleColor?: ColorName;
  /** A `setting` has an icon tile. A `field` is the lighter row of a form. */
  variant?: 'setting' | 'field';
  /** Drawn after the value. */
  trailing?: ReactNode;
}

function getRowClassName(variant: RowContentProps['variant']): string {
  return clsx('flex-row items-center gap-3 py-2.5', variant === 'field' ? 'min-h-[46px]' : 'min-h-14');
}

function RowContent({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  titleColor,
  variant,
  trailing,
}: RowContentProps): ReactElement {
  const isField = variant === 'field';
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  return (
    <>
      {icon &&
        (isField ? (
          <Icon name={icon} color={iconColor ?? 'muted'} />
        ) : (
          <IconTile name={icon} color={iconColor} />
        ))}
      <View className="shrink grow">
        <Text variant={isField ? 'body' : 'rowTitle'} color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" color="muted">
            {subtitle}
          </Text>
        ) : null}
        {value && isStacked ? <Text color="muted">{value}</Text> : null}
      </View>
      {value && !isStacked ? (
        <Text color="muted" numberOfLines={2} className="max-w-[50%] text-right">
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Adds a chevron and makes the row a button, labelled with its title, subtitle and value. */
  onPress?: () => unknown;
  accessibilityLabel?: string;
}

export function ListRow({ onPress, accessibilityLabel, ...content }: ListRowProps): ReactElement {
  const className = getRowClassName(content.variant);
  if (!onPress) {
    return (
      <View className={className}>
        <RowContent {...content} />
      </View>
    );
  }
  const label =
    accessibilityLabel ?? [content.title, content.subtitle, content.value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} className={className}>
      <RowContent {...content} />
      <View className="-ml-1.5">
        <Icon name="chevron-right" color="muted" />
      </View>
    </Touchable>
  );
}

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress: () => unknown;
}

function ChoiceRow({
  role,
  isSelected,
  onPress,
  children,
  ...content
}: ChoiceRowProps & { role: 'radio' | 'switch'; children: ReactNode }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={content.title}
      accessibilityHint={content.subtitle}
      onPress={onPress}
      className={getRowClassName(content.variant)}
    >
      <RowContent {...content} />
      {children}
    </Touchable>
  );
}

/** One of several rows of which exactly one is selected. */
export function RadioRow(props: ChoiceRowProps): ReactElement {
  const { isSelected } = props;
  return (
    <ChoiceRow role="radio" {...props}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        size={22}
        color={isSelected ? 'primary' : 'muted'}
      />
    </ChoiceRow>
  );
}

/** The whole row is the switch, so that its touch area and its label are one. */
export function SwitchRow(props: ChoiceRowProps): ReactElement {
  return (
    <ChoiceRow role="switch" {...props}>
      <View
        className={clsx(
          'h-7 w-12 justify-center rounded-full px-0.5',
          props.isSelected ? 'items-end bg-primary' : 'items-start bg-muted',
        )}
      >
        <View className="h-6 w-6 rounded-full bg-surface" />
      </View>
    </ChoiceRow>
  );
}
