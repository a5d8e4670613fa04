import { useDeferredValue } from 'react';

/** Returns false in the first render only, so that costly content can follow at low priority. */
export function useHasDrawnFirstFrame(): boolean {
  return useDeferredValue(true, false);
}
