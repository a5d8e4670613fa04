import { clsx } from 'clsx';
import type { ReactElement } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

interface FieldButtonProps {
  label: string;
  value: string;
  onPress: () => unknown;
  className?: string;
}

/** A labelled value that opens a picker. */
export function FieldButton({ label, value, onPress, className }: FieldButtonProps): ReactElement {
  return (
    <Touchable
      label={`${label}, ${value}`}
      onPress={onPress}
      className={clsx(
        'min-h-[58px] justify-center gap-0.5 rounded-tile border border-border bg-background px-3 py-2',
        className,
      )}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="rowTitle" isTabular>
        {value}
      </Text>
    </Touchable>
  );
}
