import { clsx } from 'clsx';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useFormatter } from '@/hooks/use-app-store';

const SHAKE_OFFSETS = [-10, 10, -7, 7, 0];
const SHAKE_STEP_MS = 55;

interface PasscodeDotsProps {
  dotCount: number;
  filledCount: number;
  /** The dots shake each time that this rises, unless the phone asks for reduced motion. */
  rejectionCount: number;
}

export function PasscodeDots({ dotCount, filledCount, rejectionCount }: PasscodeDotsProps): ReactElement {
  const { t } = useFormatter();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (rejectionCount === 0) return;
    offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, { duration: SHAKE_STEP_MS }))));
  }, [offset, rejectionCount]);

  return (
    <Animated.View style={animatedStyle}>
      <View
        accessible
        role="img"
        aria-label={t('passcode.enteredDigits', { count: filledCount })}
        className="flex-row gap-4"
      >
        {Array.from({ length: dotCount }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-3.5 w-3.5 rounded-full border-2 border-primary',
              index < filledCount ? 'bg-primary' : 'bg-transparent',
            )}
          />
        ))}
      </View>
    </Animated.View>
  );
}
