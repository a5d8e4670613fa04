import { type RefObject, useContext, useEffect, useState } from 'react';
import type { Text } from 'react-native';
import { Easing, type SharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getLastPressedRef } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-app-store';
import { useBackButton } from '@/hooks/use-back-button';
import { LayerIdContext, useOverlays } from '@/hooks/use-overlays';

export const TRANSITION_MS = 240;

/** Reanimated skips the animation when the phone asks for reduced motion. */
export const TRANSITION_CONFIG = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

/**
 * An effect runs before its commit is mounted natively, when the focus target is missing or still hidden.
 * The delay is below `TRANSITION_MS`, after which a closing layer unmounts and cancels its timer.
 */
const FOCUS_DELAY_MS = 200;

interface LayerTransitionProps {
  /** Driven from 0 when hidden to 1 when open. */
  progress: SharedValue<number>;
  /** The title, which takes the screen reader's focus. */
  titleRef: RefObject<Text | null>;
  onBack: () => void;
}

/**
 * Animates the enclosing layer in and out, moves the screen reader's focus into it and back, and takes Android's
 * Back while it is open. It is a component and not a hook, so that closing does not render the layer again.
 */
export function LayerTransition({ progress, titleRef, onBack }: LayerTransitionProps): null {
  const { screenReader } = useServices();
  const layerId = useContext(LayerIdContext);
  const isClosing = useStore(useOverlays().state, ({ layers }) =>
    layers.some((layer) => layer.id === layerId && layer.isClosing),
  );
  const [openerRef] = useState(getLastPressedRef);
  useBackButton(onBack, !isClosing);

  useEffect(() => {
    progress.set(withTiming(isClosing ? 0 : 1, TRANSITION_CONFIG));
    const timer = setTimeout(() => {
      const focusTarget = isClosing ? openerRef?.current : titleRef.current;
      if (focusTarget) screenReader.focus(focusTarget);
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isClosing, progress, openerRef, titleRef, screenReader]);

  return null;
}
