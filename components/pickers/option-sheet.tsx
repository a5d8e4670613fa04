import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { ListCard } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { RadioRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useCloseLayer } from '@/hooks/use-overlays';

interface OptionSheetProps<Value> {
  title: string;
  description?: string;
  options: { value: Value; title: string; subtitle?: string; icon?: IconName; iconColor?: ColorName }[];
  value: Value;
  onSelect: (value: Value) => unknown;
}

/** Picks one of a few options and closes. */
export function OptionSheet<Value>({
  title,
  description,
  options,
  value,
  onSelect,
}: OptionSheetProps<Value>): ReactElement {
  const close = useCloseLayer();

  function selectOption(selectedValue: Value): void {
    close();
    onSelect(selectedValue);
  }

  return (
    <Sheet title={title}>
      {description ? <Text color="muted">{description}</Text> : null}
      <ListCard>
        {options.map(({ value: optionValue, ...option }, index) => (
          <RadioRow
            key={index}
            {...option}
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
