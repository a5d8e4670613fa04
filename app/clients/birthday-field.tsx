import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/field-error';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-app-store';
import { getDateOrder } from '@/lib/csv/date-order';

import type { ClientFormFieldProps } from './client-form-control';

const PART_ORDERS = {
  DMY: ['day', 'month', 'year'],
  MDY: ['month', 'day', 'year'],
  YMD: ['year', 'month', 'day'],
} as const;

/** Three number inputs in the phone's date order. The year is optional. */
export function BirthdayField({ control }: ClientFormFieldProps): ReactElement {
  const { t, deviceLocale } = useFormatter();
  const dateOrder = useMemo(() => getDateOrder(deviceLocale.languageTag), [deviceLocale]);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: 'birthday' });
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        {PART_ORDERS[dateOrder].map((part) => (
          <TextField
            key={part}
            ref={part === 'day' ? ref : undefined}
            label={t(`clients.fields.${part}`)}
            placeholder={part === 'year' ? t('clients.fields.optional') : undefined}
            value={value[part]}
            onChangeText={(text) => onChange({ ...value, [part]: text })}
            inputMode="numeric"
            className="flex-1 justify-end"
          />
        ))}
      </View>
      <FieldError issue={fieldState.error?.message} />
    </View>
  );
}
