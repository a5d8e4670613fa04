import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

interface OptionGridProps<Value> {
  options: { value: Value; text: string; label: string }[];
  columnCount: number;
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionGrid<Value>({
  options,
  columnCount,
  value,
  onChange,
}: OptionGridProps<Value>): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            className="p-0.5"
            style={{ width: `${Math.floor(10_000 / columnCount) / 100}%` }}
          >
            <View
              className={clsx(
                'min-h-10 items-center justify-center rounded-tile',
                isSelected ? 'bg-primary' : 'bg-background',
              )}
            >
              <Text
                variant="detailStrong"
                color={isSelected ? 'onPrimary' : 'foreground'}
                isTabular
                className="text-center"
              >
                {option.text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
