import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Backdrop } from '@/components/ui/brand';
import { useAppState } from '@/hooks/use-app-store';
import { IsBackSuspendedContext } from '@/hooks/use-back-button';
import { useIsLocked, useLockState } from '@/hooks/use-lock';
import { selectHasLoaded } from '@/lib/store/app-state';
import { selectIsContentVisible } from '@/lib/store/lock-state';

import { LockScreen } from './lock-screen';

const VISIBLE_STYLE: ViewStyle = { flex: 1 };
/** Unlike `display: none`, this keeps layout and scroll positions. */
const HIDDEN_STYLE: ViewStyle = { flex: 1, opacity: 0, pointerEvents: 'none' };

/** Keeps `children` mounted, so that drafts survive, beneath the lock screen or the app switcher's blank cover. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useIsLocked();
  const isContentVisible = useLockState(selectIsContentVisible);
  // At launch the lock screen is drawn first, and the content renders at low priority while the user types.
  const hasLoaded = useDeferredValue(useAppState(selectHasLoaded), false);
  return (
    <>
      <View
        aria-hidden={!isContentVisible}
        collapsable={false}
        style={isContentVisible ? VISIBLE_STYLE : HIDDEN_STYLE}
      >
        <IsBackSuspendedContext value={isLocked}>
          {(hasLoaded || !isLocked) && children}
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
