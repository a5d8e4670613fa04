import { useScrollToTop } from '@react-navigation/native';
import { memo, type ReactElement, useDeferredValue, useRef } from 'react';
import { View } from 'react-native';

import { LIST_CONTENT_STYLE } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List, type ListRef, SHORT_DRAW_DISTANCE } from '@/components/ui/list';
import { SectionLabel } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { groupEntriesByDay, listMonthEntries } from '@/lib/domain/earnings';
import type { EarningEntry } from '@/lib/domain/records';

import { EntryRow } from './entry-row';

type ListItem =
  | { type: 'day'; date: string; total: number }
  | { type: 'entry'; entry: EarningEntry; isFirst: boolean; isLast: boolean };

function createListItems(monthEntries: EarningEntry[]): ListItem[] {
  return groupEntriesByDay(monthEntries).flatMap(({ date, total, entries }): ListItem[] => [
    { type: 'day', date, total },
    ...entries.map((entry, index) => ({
      type: 'entry' as const,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    })),
  ]);
}

const DayHeader = memo(function DayHeader({ date, total }: { date: string; total: number }): ReactElement {
  const { formatAmount, formatDay } = useFormatter();
  return (
    <View className="pb-2 pt-3">
      <SectionLabel
        title={formatDay(date)}
        trailing={
          <Text variant="detailStrong" color="muted" isTabular>
            {formatAmount(total)}
          </Text>
        }
      />
    </View>
  );
});

function renderItem({ item }: { item: ListItem }): ReactElement {
  return item.type === 'day' ? (
    <DayHeader date={item.date} total={item.total} />
  ) : (
    <EntryRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />
  );
}

function EmptyMonth(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <EmptyState icon="wallet-outline" message={t('earnings.empty')}>
      <Button
        size="inline"
        icon="plus"
        label={t('earnings.emptyAction')}
        onPress={() => openSheet('EntryEditor', {})}
      />
    </EmptyState>
  );
}

interface EntryListProps {
  month: string;
  header: ReactElement;
}

/** A month's entries by day, newest first. */
export function EntryList({ month, header }: EntryListProps): ReactElement {
  const listRef = useRef<ListRef<ListItem>>(null);
  // The header answers a month switch at once. The rows follow, and a further switch interrupts their render.
  const deferredMonth = useDeferredValue(month);
  const earnings = useAppState((state) => state.dataset.earnings);
  const items = createListItems(listMonthEntries({ earnings }, deferredMonth));
  useScrollToTop(listRef);
  return (
    <List
      drawDistance={SHORT_DRAW_DISTANCE}
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'day' ? item.date : item.entry.id)}
      getItemType={(item) => item.type}
      ListHeaderComponent={header}
      ListEmptyComponent={EmptyMonth}
      contentContainerStyle={LIST_CONTENT_STYLE}
    />
  );
}
