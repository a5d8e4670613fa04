import { type ReactElement, useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { TRANSITION_CONFIG } from '@/components/overlays/layer-transition';
import { useTheme } from '@/hooks/use-theme';

const WIDTH = 248;
const STROKE_WIDTH = 16;
const RADIUS = (WIDTH - STROKE_WIDTH) / 2;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PATH = `M ${STROKE_WIDTH / 2} ${WIDTH / 2} a ${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;
const ARC_PROPS = { d: ARC_PATH, fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round' } as const;

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** A half circle that fills to `fraction`, from 0 to 1. */
export function GaugeArc({ fraction }: { fraction: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
    // An empty dash still draws its round cap.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));
  useEffect(() => progress.set(withTiming(fraction, TRANSITION_CONFIG)), [fraction, progress]);

  return (
    <Svg width={WIDTH} height={(WIDTH + STROKE_WIDTH) / 2}>
      <Defs>
        <LinearGradient id="gauge-fill" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={colors.primary} />
          <Stop offset="1" stopColor={colors.accent} />
        </LinearGradient>
      </Defs>
      <Path {...ARC_PROPS} stroke={colors.surfaceAlt} />
      <AnimatedPath
        {...ARC_PROPS}
        stroke="url(#gauge-fill)"
        strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}
