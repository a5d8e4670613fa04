import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import type { Client } from '@/lib/domain/records';

/** By default FlashList follows its first visible row when the order changes, which hides rows above it. */
const FIXED_SCROLL_OFFSET = { disabled: true };

/** In points beyond the screen. Below the default, because a keystroke renders every drawn row again. */
const DRAW_DISTANCE = 80;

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
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getClientKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}
