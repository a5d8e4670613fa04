import { createContext, useCallback, useContext } from 'react';

import type { Overlays } from './overlay-store';

export const OverlaysContext = createContext<Overlays | null>(null);
export const LayerIdContext = createContext<number | null>(null);

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('useOverlays requires an OverlayHost');
  return overlays;
}

/** Returns the function that closes the enclosing sheet or dialog without asking. */
export function useCloseLayer(): () => void {
  const overlays = useOverlays();
  const layerId = useContext(LayerIdContext);
  if (layerId === null) throw new Error('useCloseLayer requires an enclosing sheet or dialog');
  return useCallback(() => overlays.closeLayer(layerId), [overlays, layerId]);
}
