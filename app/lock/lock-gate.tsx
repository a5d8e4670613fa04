import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Backdrop } from '@/components/ui/brand';
import { IsBackSuspendedContext } from '@/hooks/use-back-button';
import { useHasDrawnFirstFrame } from '@/hooks/use-has-drawn-first-frame';
import { useIsLocked, useLockState } from '@/hooks/use-lock';
import { selectIsContentVisible } from '@/lib/store/lock-state';

import { LockScreen } from './lock-screen';

const VISIBLE_STYLE: ViewStyle = { flex: 1 };
/** Unlike `display: none`, this keeps layout and scroll positions. */
const HIDDEN_STYLE: ViewStyle = { flex: 1, opacity: 0, pointerEvents: 'none' };

/** Keeps `children` mounted, so that drafts survive, beneath the lock screen or the app switcher's blank cover. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useIsLocked();
  const isContentVisible = useLockState(selectIsContentVisible);
  // At launch the lock screen is drawn first, and the content renders while the user types.
  const hasDrawnFirstFrame = useHasDrawnFirstFrame();
  return (
    <>
      <View
        aria-hidden={!isContentVisible}
        collapsable={false}
        style={isContentVisible ? VISIBLE_STYLE : HIDDEN_STYLE}
      >
        <IsBackSuspendedContext value={isLocked}>
          {(hasDrawnFirstFrame || !isLocked) && children}
        </IsBackSuspendedContext>
      </View>
      {!isContentVisible && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {isLocked ? <LockScreen /> : <Backdrop />}
        </View>
      )}
    </>
  );
}
