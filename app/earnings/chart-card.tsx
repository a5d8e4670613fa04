import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

interface ChartCardProps {
  title: string;
  figure?: string;
  /** Replaces `children` when the chart has no data. */
  emptyMessage?: string;
  children: ReactNode;
}

export function ChartCard({ title, figure, emptyMessage, children }: ChartCardProps): ReactElement {
  return (
    <View className="gap-2 rounded-chart border border-border bg-surface p-3.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {figure ? (
          <Text variant="figure" isTabular>
            {figure}
          </Text>
        ) : null}
      </View>
      {emptyMessage ? (
        <Text variant="detail" color="muted">
          {emptyMessage}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
