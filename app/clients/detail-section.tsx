import { type ReactElement, type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 25;

interface DetailSectionProps {
  title: string;
  /** Replaces the children while `isEmpty`. */
  emptyMessage: string;
  isEmpty: boolean;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  children: ReactNode;
}

export function DetailSection({
  title,
  emptyMessage,
  isEmpty,
  action,
  children,
}: DetailSectionProps): ReactElement {
  const button = action && <Button variant="link" size="inline" className="-my-2.5 -mr-3" {...action} />;
  return (
    <Section title={title} trailing={button}>
      {isEmpty ? (
        <Text variant="detail" color="muted" className="pb-1 pl-[11px]">
          {emptyMessage}
        </Text>
      ) : (
        children
      )}
    </Section>
  );
}

interface PagedCardProps<Item> {
  items: readonly Item[];
  /** Must give the row a key. */
  renderRow: (item: Item) => ReactElement;
}

/** Renders its first rows and more on request, so that a long history does not slow the screen. */
export function PagedCard<Item>({ items, renderRow }: PagedCardProps<Item>): ReactElement {
  const { t } = useFormatter();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = items.length - rowCount;
  return (
    <ListCard>
      {items.slice(0, rowCount).map(renderRow)}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="inline"
          label={t('clients.showMore', { count: hiddenCount })}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </ListCard>
  );
}
