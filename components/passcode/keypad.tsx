import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type TextStyle, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-app-store';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const DIGIT_STYLE: TextStyle = { fontSize: 28, fontWeight: '500', lineHeight: 34 };

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress: () => unknown;
}

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Fills the key to the left of 0. */
  action?: KeypadAction;
  isDisabled?: boolean;
}

export function Keypad({ onDigit, onDelete, action, isDisabled }: KeypadProps): ReactElement {
  const { t } = useFormatter();
  const isShort = useIsShortWindow();
  const keyClassName = clsx(
    'items-center justify-center rounded-full',
    isShort ? 'h-[60px] w-[60px]' : 'h-[76px] w-[76px]',
  );

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        className={clsx(keyClassName, 'border border-border bg-surface')}
      >
        <Text variant="screenTitle" maxFontSizeMultiplier={1.3} style={DIGIT_STYLE}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View className={isShort ? 'gap-2' : 'gap-4'}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-6">
          {digits.map(renderDigit)}
        </View>
      ))}
      <View className="flex-row gap-6">
        {action ? (
          <Touchable
            label={action.label}
            disabled={isDisabled}
            onPress={action.onPress}
            className={keyClassName}
          >
            <Icon name={action.icon} size={30} color="primary" />
          </Touchable>
        ) : (
          <View className={keyClassName} />
        )}
        {renderDigit('0')}
        <Touchable
          label={t('passcode.deleteDigit')}
          disabled={isDisabled}
          onPress={onDelete}
          className={keyClassName}
        >
          <Icon name="backspace-outline" size={26} color="muted" />
        </Touchable>
      </View>
    </View>
  );
}
