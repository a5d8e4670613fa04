import { type ReactElement, type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter, useServices } from '@/hooks/use-app-store';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { isValidPasscode, MAX_PASSCODE_LENGTH, MIN_PASSCODE_LENGTH } from '@/lib/domain/passcode';

import { Keypad, type KeypadAction } from './keypad';
import { PasscodeDots } from './passcode-dots';

export interface PasscodeEntryProps {
  title: string;
  error?: string;
  hint?: string;
  /** The last of this many digits submits. Without it, a Continue button submits any valid length. */
  digitCount?: number;
  /** Resolves whether the passcode was accepted. The digits are cleared either way. */
  onSubmit: (passcode: string) => Promise<boolean>;
  isDisabled?: boolean;
  keypadAction?: KeypadAction;
  header?: ReactNode;
  /** Takes the position of the Continue button when `digitCount` is given. */
  footer?: ReactNode;
}

export function PasscodeEntry({
  title,
  error,
  hint,
  digitCount,
  onSubmit,
  isDisabled,
  keypadAction,
  header,
  footer,
}: PasscodeEntryProps): ReactElement {
  const { t } = useFormatter();
  const { haptics } = useServices();
  const isShort = useIsShortWindow();
  const [digits, setDigits] = useState('');
  const [rejectionCount, setRejectionCount] = useState(0);
  const [enteredTitle, setEnteredTitle] = useState(title);
  // Digits belong to the question that they answer.
  if (enteredTitle !== title) {
    setEnteredTitle(title);
    setDigits('');
  }
  useAnnouncement(error ?? title);

  // The key handlers read these and not the state, so that a digit renders the dots and leaves the keypad alone.
  const digitsRef = useRef(digits);
  const isSubmittingRef = useRef(false);
  useLayoutEffect(() => {
    digitsRef.current = digits;
  }, [digits]);

  async function submitPasscode(passcode: string): Promise<void> {
    isSubmittingRef.current = true;
    const isAccepted = await onSubmit(passcode);
    isSubmittingRef.current = false;
    setDigits('');
    if (isAccepted) return;
    haptics.play('error');
    setRejectionCount((count) => count + 1);
  }

  function changeDigits(nextDigits: string): void {
    if (isSubmittingRef.current || nextDigits.length > MAX_PASSCODE_LENGTH) return;
    haptics.play('selection');
    setDigits(nextDigits);
    if (nextDigits.length === digitCount) void submitPasscode(nextDigits);
  }

  return (
    <ScrollView contentContainerClassName="grow items-center justify-center px-gutter py-2">
      {header}
      <Text role="heading" variant="figure" className={isShort ? 'mb-3 text-center' : 'mb-5 text-center'}>
        {title}
      </Text>
      <PasscodeDots
        dotCount={digitCount ?? Math.max(MIN_PASSCODE_LENGTH, digits.length)}
        filledCount={digits.length}
        rejectionCount={rejectionCount}
      />
      <View className={isShort ? 'min-h-[58px] justify-center' : 'min-h-[68px] justify-center'}>
        {error ? (
          <Text variant="detailStrong" color="error" className="text-center">
            {error}
          </Text>
        ) : null}
        {hint ? (
          <Text variant="detail" color="muted" isTabular className="text-center">
            {hint}
          </Text>
        ) : null}
      </View>
      <Keypad
        onDigit={(digit) => changeDigits(digitsRef.current + digit)}
        onDelete={() => changeDigits(digitsRef.current.slice(0, -1))}
        action={keypadAction}
        isDisabled={isDisabled}
      />
      <View className={isShort ? 'mt-3 min-h-[52px] w-[276px]' : 'mt-7 min-h-[52px] w-[276px]'}>
        {digitCount === undefined ? (
          <Button
            label={t('passcode.continue')}
            isDisabled={!isValidPasscode(digits)}
            onPress={() => submitPasscode(digits)}
          />
        ) : (
          footer
        )}
      </View>
    </ScrollView>
  );
}
