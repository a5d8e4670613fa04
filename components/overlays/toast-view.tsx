import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Toast } from '@/hooks/overlay-store';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOverlays } from '@/hooks/use-overlays';

import { TRANSITION_CONFIG } from './layer-transition';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 68;
/** Keeps the discreet toggle of a full-height sheet reachable. */
const HEADER_CLEARANCE = 76;

interface ToastViewProps {
  toast: Toast;
  /** Above an open sheet the toast sits at the top, clear of the keyboard and of Save. */
  isAtTop: boolean;
}

export function ToastView({ toast: { message, isError, action }, isAtTop }: ToastViewProps): ReactElement {
  const { hideToast } = useOverlays();
  const insets = useSafeAreaInsets();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const durationMs = isError || action ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);

  useEffect(() => {
    opacity.set(withTiming(1, TRANSITION_CONFIG));
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [opacity, hideToast, durationMs]);

  const position = isAtTop
    ? { top: insets.top + HEADER_CLEARANCE }
    : { bottom: insets.bottom + TAB_BAR_CLEARANCE };
  return (
    <Animated.View
      style={[
        { position: 'absolute', left: 18, right: 18, pointerEvents: action ? 'auto' : 'none' },
        position,
        animatedStyle,
      ]}
    >
      <View
        role="status"
        className="min-h-12 w-full max-w-[480px] flex-row items-center gap-2.5 self-center rounded-button bg-foreground pl-3.5"
      >
        <Icon name={isError ? 'alert-circle' : 'check-circle'} color="background" />
        <Text color="background" className="flex-1 py-3 pr-3">
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} className="min-h-12 justify-center px-4">
            <Text variant="rowTitle" color="background" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}
