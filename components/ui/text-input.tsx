import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** An unframed input that keeps its text out of the keyboard's dictionary and of autofill. */
export function TextInput({ className, ...props }: TextInputProps): ReactElement {
  const { colors, colorScheme } = useTheme();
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
      selectionColor={colors.primary}
      className={clsx('min-w-0 flex-1 text-foreground', className)}
      {...props}
    />
  );
}
