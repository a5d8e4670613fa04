import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Backdrop } from '@/components/ui/brand';
import { useBackButton } from '@/hooks/use-back-button';
import { useCloseLayer } from '@/hooks/use-overlays';

import { getEscapeProps } from './escape-props';
import { useLayerTransition } from './use-layer-transition';

interface FullScreenLayerProps {
  title: string;
  /** Receives the ref for the visible title, which takes the screen reader's focus. */
  children: (titleRef: ReturnType<typeof useLayerTransition>['titleRef']) => ReactNode;
}

/** A page that slides over the open sheets and leaves their drafts intact. It draws its own header. */
export function FullScreenLayer({ title, children }: FullScreenLayerProps): ReactElement {
  const close = useCloseLayer();
  const { height } = useWindowDimensions();
  const { progress, titleRef, isClosing } = useLayerTransition();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));
  useBackButton(close, !isClosing);
  return (
    <Animated.View style={[{ flex: 1 }, animatedStyle]}>
      <View role="dialog" aria-label={title} {...getEscapeProps(close)} className="flex-1">
        <Backdrop />
        {children(titleRef)}
      </View>
    </Animated.View>
  );
}
