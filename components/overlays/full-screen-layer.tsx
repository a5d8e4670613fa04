import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { useWindowDimensions, View, type Text as NativeText } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Backdrop } from '@/components/ui/brand';
import { useCloseLayer } from '@/hooks/use-overlays';

import { getEscapeProps } from './escape-props';
import { LayerTransition } from './layer-transition';

interface FullScreenLayerProps {
  title: string;
  /** Receives the ref for the visible title, which takes the screen reader's focus. */
  children: (titleRef: RefObject<NativeText | null>) => ReactNode;
}

/** A page that slides over the open sheets and leaves their drafts intact. It draws its own header. */
export function FullScreenLayer({ title, children }: FullScreenLayerProps): ReactElement {
  const close = useCloseLayer();
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const titleRef = useRef<NativeText>(null);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * height }],
  }));
  return (
    <Animated.View style={[{ flex: 1 }, animatedStyle]}>
      <View role="dialog" aria-label={title} {...getEscapeProps(close)} className="flex-1">
        <LayerTransition progress={progress} titleRef={titleRef} onBack={close} />
        <Backdrop />
        {children(titleRef)}
      </View>
    </Animated.View>
  );
}
