import { useEffect, useState } from 'react';

import { useAppStore } from './use-app-store';

/** The text of a search field, which is cleared when discreet mode turns on. */
export function useSearchQuery(): [query: string, setQuery: (query: string) => void] {
  const { state } = useAppStore();
  const [query, setQuery] = useState('');
  useEffect(
    () =>
      state.subscribe((current, previous) => {
        if (current.isDiscreet && !previous.isDiscreet) setQuery('');
      }),
    [state],
  );
  return [query, setQuery];
}
