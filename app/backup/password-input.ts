import type { TextFieldProps } from '@/components/ui/text-field';

/** A visible password also gets the full keyboard, which a secure field withholds from Japanese input on iOS. */
export function getPasswordInputProps(isVisible: boolean): Partial<TextFieldProps> {
  return {
    secureTextEntry: !isVisible,
    isPublic: !isVisible,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
  };
}
