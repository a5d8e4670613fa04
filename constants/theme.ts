import { brandColors, hueColors, statusColors, themes } from '@/theme.config';

import type { ThemeName } from './appearance';

export type ColorScheme = 'light' | 'dark';

export type ThemeColors = typeof themes.sage.light &
  typeof statusColors.light &
  typeof hueColors.light &
  typeof brandColors;
export type ColorName = keyof ThemeColors;

export interface Theme {
  colorScheme: ColorScheme;
  colors: ThemeColors;
  gradient: [string, string, string];
}

/** 10% as a hexadecimal alpha channel. */
const TINT_ALPHA = '1A';

export function createTheme(name: ThemeName, colorScheme: ColorScheme): Theme {
  const [start, middle, end] = themes[name].gradient;
  return {
    colorScheme,
    colors: {
      ...themes[name][colorScheme],
      ...statusColors[colorScheme],
      ...hueColors[colorScheme],
      ...brandColors,
    },
    gradient: [start, middle, end],
  };
}

/** Returns the translucent background for text or an icon in `color`, which must be `#RRGGBB`. */
export function getTint(color: string): string {
  return `${color}${TINT_ALPHA}`;
}
