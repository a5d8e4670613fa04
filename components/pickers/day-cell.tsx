import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { HueName } from '@/constants/appearance';
import { getTint } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

const MAX_DOT_COUNT = 4;
const styles = StyleSheet.create({ dot: { width: 5, height: 5, borderRadius: 2.5, borderWidth: 1 } });

export interface DayMarks {
  dots: { hue: HueName; isHollow: boolean }[];
  /** What the dots mean, for a screen reader. */
  description: string;
}

interface DayCellProps {
  date: string;
  dateLabel: string;
  marks: DayMarks | undefined;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: string) => void;
}

/** A full month has over a hundred dots, so each is memoized and has no classes to resolve. */
const Dot = memo(function Dot({ color, isHollow }: { color: string; isHollow: boolean }): ReactElement {
  return <View style={[styles.dot, { borderColor: color, backgroundColor: isHollow ? undefined : color }]} />;
});

export const DayCell = memo(function DayCell({
  date,
  dateLabel,
  marks,
  role,
  isSelected,
  isToday,
  onSelect,
}: DayCellProps): ReactElement {
  const { colors } = useTheme();
  const isHighlighted = isSelected || isToday;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      label={marks ? `${dateLabel}, ${marks.description}` : dateLabel}
      onPress={() => onSelect(date)}
      className={clsx(
        'min-h-11 flex-1 items-center justify-center gap-[3px] rounded-tile border-2',
        isSelected ? 'border-primary' : 'border-transparent',
      )}
      style={isHighlighted ? { backgroundColor: getTint(colors.primary) } : undefined}
    >
      <Text
        variant={isHighlighted ? 'rowTitle' : 'body'}
        color={isHighlighted ? 'primary' : 'foreground'}
        maxFontSizeMultiplier={1.6}
        isTabular
      >
        {Number(date.slice(8))}
      </Text>
      <View className="h-[5px] flex-row gap-0.5">
        {marks?.dots.slice(0, MAX_DOT_COUNT).map(({ hue, isHollow }, index) => (
          <Dot key={index} color={colors[hue]} isHollow={isHollow} />
        ))}
      </View>
    </Touchable>
  );
});
