import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View className={clsx('rounded-card border border-border bg-surface p-3.5', className)} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="rounded-card border border-border bg-surface px-3.5">
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <View key={row.key} className={index === 0 ? '' : 'border-t border-border'}>
          {row}
        </View>
      ))}
    </View>
  );
}
