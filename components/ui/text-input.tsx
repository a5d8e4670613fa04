import { clsx } from 'clsx';
import { type ReactElement, type Ref, useState } from 'react';
import {
  Keyboard,
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** 30% as a hexadecimal alpha channel. */
const HIGHLIGHT_ALPHA = '4D';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input that keeps its text out of the keyboard's dictionary and of autofill. */
export function TextInput({ className, autoFocus, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  // Android need not report a keyboard that is dismissed and requested again within a frame, and a
  // KeyboardAvoidingView that has just mounted would then leave this input beneath it.
  const [wasKeyboardVisible] = useState(() => Platform.OS === 'android' && Keyboard.isVisible());
  // iOS derives a translucent highlight from `selectionColor`. Android draws it as given.
  const selectionProps =
    Platform.OS === 'android'
      ? {
          selectionColor: `${colors.primary}${HIGHLIGHT_ALPHA}`,
          cursorColor: colors.primary,
          selectionHandleColor: colors.primary,
        }
      : { selectionColor: colors.primary };
  return (
    <NativeTextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      textContentType="none"
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.muted}
      autoFocus={autoFocus && !wasKeyboardVisible}
      {...selectionProps}
      className={clsx('min-w-0 flex-1 text-foreground', className)}
      {...props}
    />
  );
}
