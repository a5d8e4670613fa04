import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const LEAF_PATH = 'M0-4C-21-15-19-37 0-50 19-37 21-15 0-4Z';
const LOWER_LEAF_OPACITY = 0.72;

/** The three leaves of assets/logo.svg. */
export function LogoMark({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -58 100 100">
        <Path d={LEAF_PATH} fill={color} />
        <Path d={LEAF_PATH} fill={color} opacity={LOWER_LEAF_OPACITY} transform="rotate(120)" />
        <Path d={LEAF_PATH} fill={color} opacity={LOWER_LEAF_OPACITY} transform="rotate(240)" />
      </Svg>
    </View>
  );
}
