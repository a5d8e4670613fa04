import { memo, type ReactElement, useMemo } from 'react';
import { type RefCallBack, useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-app-store';
import type { BirthdayInput } from '@/lib/domain/client-form';
import { getDateOrder } from '@/lib/csv/date-order';

import type { ClientFormFieldProps } from './client-form-control';

const PART_ORDERS = {
  DMY: ['day', 'month', 'year'],
  MDY: ['month', 'day', 'year'],
  YMD: ['year', 'month', 'day'],
} as const;

interface BirthdayInputsProps {
  value: BirthdayInput;
  onChange: (value: BirthdayInput) => void;
  dayInputRef: RefCallBack;
}

/** Memoized, because every submit publishes the form's errors and renders the field. */
const BirthdayInputs = memo(function BirthdayInputs({
  value,
  onChange,
  dayInputRef,
}: BirthdayInputsProps): ReactElement {
  const { t, deviceLocale } = useFormatter();
  const dateOrder = useMemo(() => getDateOrder(deviceLocale.languageTag), [deviceLocale]);
  return (
    <View className="flex-row gap-2">
      {PART_ORDERS[dateOrder].map((part) => (
        <TextField
          key={part}
          ref={part === 'day' ? dayInputRef : undefined}
          label={t(`clients.fields.${part}`)}
          placeholder={part === 'year' ? t('clients.fields.optional') : undefined}
          value={value[part]}
          onChangeText={(text) => onChange({ ...value, [part]: text })}
          inputMode="numeric"
          className="flex-1 justify-end"
        />
      ))}
    </View>
  );
});

/** Three number inputs in the phone's date order. The year is optional. */
export function BirthdayField({ control }: ClientFormFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'birthday' });
  return (
    <View className="gap-1.5">
      <BirthdayInputs value={value} onChange={onChange} dayInputRef={ref} />
      <FieldError issue={fieldState.error?.message} />
    </View>
  );
}
