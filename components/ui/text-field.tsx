import { clsx } from 'clsx';
import { memo, type ReactElement, type ReactNode, useContext, useRef, useState } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-app-store';
import { MASK } from '@/lib/format/private-formatter';

import { FieldError } from './field-error';
import { FocusedFieldContext } from './form-scroll-view';
import { IconButton } from './icon-button';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';

export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'onFocus' | 'onBlur' | 'maxLength'
> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** The message of a schema issue. */
  issue?: string;
  hint?: string;
  /** Exempts the value from discreet mode. */
  isPublic?: boolean;
  isLabelHidden?: boolean;
  isLarge?: boolean;
  trailing?: ReactNode;
}

/** In discreet mode a value is masked, and kept, unless it is being typed into a field that was empty. */
export const TextField = memo(function TextField({
  label,
  value,
  onChangeText,
  issue,
  hint,
  isPublic,
  isLabelHidden,
  isLarge,
  trailing,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t, isDiscreet } = useFormatter();
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [isTypingDiscreetly, setIsTypingDiscreetly] = useState(false);
  if (isTypingDiscreetly && !isDiscreet) setIsTypingDiscreetly(false);
  const isMasked = isDiscreet && !isPublic && value !== '' && !isTypingDiscreetly;

  function handleChangeText(text: string): void {
    if (isMasked) return;
    setIsTypingDiscreetly(isDiscreet);
    onChangeText(text);
  }

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setIsTypingDiscreetly(false);
    setFocusedField(hasFocus ? fieldRef.current : null);
  }

  const restingBorderClassName = isFocused ? 'border-primary' : 'border-border';
  return (
    <View ref={fieldRef} collapsable={false} className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <Text aria-hidden variant="detailStrong" color="muted">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center rounded-tile border bg-background',
          issue ? 'border-error' : restingBorderClassName,
        )}
      >
        <TextInput
          aria-label={label}
          value={isMasked ? MASK : value}
          readOnly={isMasked}
          onChangeText={handleChangeText}
          onFocus={() => handleFocusChange(true)}
          onBlur={() => handleFocusChange(false)}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={clsx(
            'px-3 py-3',
            isLarge ? 'text-[26px] font-bold' : 'text-[15px]',
            inputProps.multiline ? 'max-h-44 min-h-[72px]' : 'min-h-[46px]',
          )}
          {...inputProps}
        />
        {isMasked ? (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('common.clearField', { label })}
            onPress={() => onChangeText('')}
          />
        ) : (
          trailing
        )}
      </View>
      <FieldError issue={issue} />
      {hint && !issue ? (
        <Text variant="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
});
