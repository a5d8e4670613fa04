import { type ReactElement, useEffect, useRef } from 'react';

import type { Client } from '@/lib/domain/records';

import { List, type ListProps, type ListRef, SHORT_DRAW_DISTANCE } from './ui/list';

interface ClientListProps extends Pick<
  ListProps<Client>,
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
  const listRef = useRef<ListRef<Client>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  return (
    <List
      drawDistance={SHORT_DRAW_DISTANCE}
      ref={listRef}
      keyExtractor={getClientKey}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
