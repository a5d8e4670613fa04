import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import { endsOnNextDay, type TimeSpan } from '@/lib/domain/occurrences';

import { formatSpanDuration } from './appointment-text';

export function SpanDuration({ span }: { span: TimeSpan }): ReactElement {
  const formatter = useFormatter();
  return (
    <View className="min-h-[21px] flex-row items-center justify-end gap-2">
      <Text variant="detail" color="muted" isTabular>
        {formatSpanDuration(formatter, span)}
      </Text>
      {endsOnNextDay(span) && <Badge label={formatter.t('calendar.nextDay')} />}
    </View>
  );
}
