import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/ui/form-text-field';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';

interface AmountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  autoFocus?: boolean;
}

/** The main field of a form: large digits beside the currency code. */
export function AmountField<Values extends FieldValues, Output>(
  props: AmountFieldProps<Values, Output>,
): ReactElement {
  const { currency } = useFormatter();
  return (
    <FormTextField
      {...props}
      isLarge
      inputMode="decimal"
      placeholder="0"
      trailing={
        <Text variant="rowTitle" color="muted" className="pr-3.5">
          {currency}
        </Text>
      }
    />
  );
}
