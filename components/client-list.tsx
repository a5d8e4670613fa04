import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import type { Client } from '@/lib/domain/records';

/** By default FlashList follows its first visible row when the order changes, which hides rows above it. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ClientListProps extends Pick<
  FlashListProps<Client>,
  'data' | 'renderItem' | 'contentContainerStyle' | 'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Identifies the search and view. When it changes, the list returns to its top. */
  filterKey: string;
}

function getClientKey(client: Client): string {
  return client.id;
}

/** The list below a search field. */
export function ClientList({ filterKey, ...listProps }: ClientListProps): ReactElement {
  const listRef = useRef<FlashListRef<Client>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <FlashList
      ref={listRef}
      keyExtractor={getClientKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
