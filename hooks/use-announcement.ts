import { useEffect } from 'react';

import { useServices } from './use-app-store';

/** Has the screen reader speak `message` whenever it appears or changes. */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) screenReader.announce(message);
  }, [screenReader, message]);
}
