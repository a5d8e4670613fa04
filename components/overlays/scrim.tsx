import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

interface ScrimProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Dims what is below a layer. It is hidden from screen readers, which use the layer's own Close or Cancel. */
export function Scrim({ progress, onPress }: ScrimProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, animatedStyle]}>
      <Pressable tabIndex={-1} className="flex-1 bg-scrim" onPress={onPress} />
    </Animated.View>
  );
}
