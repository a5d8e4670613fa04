import { type RefObject, useContext, useEffect, useRef, useState } from 'react';
import type { Text } from 'react-native';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getLastPressedRef } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-app-store';
import { LayerIdContext, useOverlays } from '@/hooks/use-overlays';

export const TRANSITION_MS = 240;

/** Reanimated skips the animation when the phone asks for reduced motion. */
export const TRANSITION_CONFIG = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

/**
 * An effect runs before its commit is mounted natively, when the focus target is missing or still hidden.
 * The delay is below `TRANSITION_MS`, after which a closing layer unmounts and cancels its timer.
 */
const FOCUS_DELAY_MS = 200;

interface LayerTransition {
  /** 0 when hidden, 1 when open. */
  progress: SharedValue<number>;
  /** Attach to the title, which takes the screen reader's focus. */
  titleRef: RefObject<Text | null>;
  isClosing: boolean;
}

/** Animates the enclosing layer in and out, and moves the screen reader's focus into it and back. */
export function useLayerTransition(): LayerTransition {
  const { screenReader } = useServices();
  const layerId = useContext(LayerIdContext);
  const isClosing = useStore(useOverlays().state, ({ layers }) =>
    layers.some((layer) => layer.id === layerId && layer.isClosing),
  );
  const [openerRef] = useState(getLastPressedRef);
  const titleRef = useRef<Text>(null);
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TRANSITION_CONFIG));
    const timer = setTimeout(() => {
      const focusTarget = isClosing ? openerRef?.current : titleRef.current;
      if (focusTarget) screenReader.focus(focusTarget);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosing, progress, openerRef, screenReader]);

  return { progress, titleRef, isClosing };
}
