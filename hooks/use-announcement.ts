import { useEffect, useState } from 'react';

import { useServices } from './use-app-store';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [screenReader, message]);
}

/** Has the screen reader speak each `message` after the first, for a value that a separate control changes. */
export function useChangeAnnouncement(message: string): void {
  const [initialMessage] = useState(message);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && message !== initialMessage) setHasChanged(true);
  useAnnouncement(hasChanged ? message : undefined);
}
