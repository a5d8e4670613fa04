import { type ReactElement, type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View, type Text as NativeText } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { DiscreetToggle } from '@/components/discreet-toggle';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import { useHasDrawnFirstFrame } from '@/hooks/use-has-drawn-first-frame';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';

import { getEscapeProps } from './escape-props';
import { Scrim } from './scrim';
import { LayerTransition, TRANSITION_CONFIG } from './layer-transition';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 900;
const MIN_BOTTOM_PADDING = 12;

interface SheetProps {
  title: string;
  /** Closing asks first while this is true. */
  hasUnsavedChanges?: boolean;
  /** Takes the full height and does not scroll, for content that has its own list. */
  isFullHeight?: boolean;
  /** Header buttons, drawn before the discreet toggle. */
  actions?: ReactNode;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The sheet's height does not depend on this content, so it starts sliding in before its list has rendered. */
function FullHeightBody({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-1 gap-3 px-gutter pt-1">{useHasDrawnFirstFrame() && children}</View>;
}

export function Sheet({
  title,
  hasUnsavedChanges,
  isFullHeight,
  actions,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useFormatter();
  const { askConfirmation } = useOverlays();
  const close = useCloseLayer();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const titleRef = useRef<NativeText>(null);
  const sheetHeight = useSharedValue(useWindowDimensions().height);
  const dragDistance = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * sheetHeight.get() + dragDistance.get() }],
  }));

  async function requestClose(): Promise<void> {
    if (!hasUnsavedChanges) return close();
    dragDistance.set(withTiming(0, TRANSITION_CONFIG));
    const isConfirmed = await askConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) close();
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(requestClose);
      else dragDistance.set(withTiming(0, TRANSITION_CONFIG));
    });

  const bottomPadding = Math.max(insets.bottom, MIN_BOTTOM_PADDING);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={MIN_BOTTOM_PADDING - bottomPadding}
      style={{ flex: 1, justifyContent: 'flex-end', overflow: 'hidden', paddingTop: insets.top + 8 }}
    >
      <LayerTransition progress={progress} titleRef={titleRef} onBack={requestClose} />
      <Scrim progress={progress} onPress={requestClose} />
      <Animated.View
        onLayout={({ nativeEvent }) => sheetHeight.set(nativeEvent.layout.height)}
        style={[
          {
            flexGrow: isFullHeight ? 1 : 0,
            flexShrink: 1,
            width: '100%',
            maxWidth: 640,
            alignSelf: 'center',
          },
          animatedStyle,
        ]}
      >
        <View
          role="dialog"
          aria-label={title}
          {...getEscapeProps(requestClose)}
          className="shrink grow rounded-t-sheet bg-surface"
          style={{ paddingBottom: bottomPadding }}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} className="px-3.5 pb-1 pt-2">
              <View className="mb-1.5 h-1 w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-center">
                <IconButton icon="close" label={t('common.close')} onPress={requestClose} />
                <Text ref={titleRef} role="heading" variant="title" numberOfLines={2} className="flex-1 px-2">
                  {title}
                </Text>
                {actions}
                <DiscreetToggle />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <FullHeightBody>{children}</FullHeightBody>
          ) : (
            <FormScrollView contentClassName="gap-3 px-gutter pb-2 pt-1">{children}</FormScrollView>
          )}
          {footer ? <View className="gap-1 px-gutter pt-2">{footer}</View> : null}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
