import { useCallback, useEffect, useMemo } from 'react';

import { findNoteMatch, listSearchIndexSteps, searchClients } from '@/lib/domain/client-search';
import type { Client } from '@/lib/domain/records';
import { listSearchTerms } from '@/lib/domain/search-text';

import { useAppState, useFormatter } from './use-app-store';

const INDEX_STEPS_PER_TASK = 8;

interface ClientSearch {
  matches: readonly Client[];
  /** Returns the note in which the query was found, or undefined when the name matches. */
  describeMatch: (client: Client) => string | undefined;
}

/** Runs `steps` in short tasks. Returns the function that cancels the remaining ones. */
function scheduleSteps(steps: (() => void)[]): () => void {
  let timer = setTimeout(function runSteps() {
    for (const runStep of steps.splice(0, INDEX_STEPS_PER_TASK)) runStep();
    if (steps.length > 0) timer = setTimeout(runSteps);
  });
  return () => clearTimeout(timer);
}

export function useClientSearch(clients: readonly Client[], query: string): ClientSearch {
  const { t, formatPrivateText } = useFormatter();
  const allClients = useAppState((state) => state.dataset.clients);
  const memos = useAppState((state) => state.dataset.memos);
  // The index is built ahead, so that neither a render nor the first keystroke waits for it.
  useEffect(() => scheduleSteps(listSearchIndexSteps(allClients, memos)), [allClients, memos]);

  const terms = useMemo(() => listSearchTerms(query), [query]);
  const matches = useMemo(() => searchClients(clients, memos, terms), [clients, memos, terms]);
  const describeMatch = useCallback(
    (client: Client) => {
      const match = findNoteMatch(client, memos, terms);
      return match && t(`clients.match.${match.kind}`, { excerpt: formatPrivateText(match.excerpt) });
    },
    [memos, terms, t, formatPrivateText],
  );
  return { matches, describeMatch };
}
