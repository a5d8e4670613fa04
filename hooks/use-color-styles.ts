import { StyleSheet, type TextStyle } from 'react-native';

import type { ColorName, ThemeColors } from '@/constants/theme';
import { memoizeByIdentity } from '@/lib/domain/collection';

import { useTheme } from './use-theme';

type ColorStyles = Record<ColorName, TextStyle>;

const getColorStyles = memoizeByIdentity((colors: ThemeColors) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as ColorStyles,
  ),
);

/** Returns a text style for each colour of the theme. Shared styles render faster than inline ones. */
export function useColorStyles(): ColorStyles {
  return getColorStyles(useTheme().colors);
}
