export const THEME_NAMES = ['sage', 'slate', 'plum', 'rose', 'ocean', 'noir'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const DEFAULT_THEME_NAME: ThemeName = 'sage';
export const FREE_THEME_NAMES: readonly ThemeName[] = ['sage', 'slate'];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', 'en', 'ja'] as const;
export type Language = Exclude<(typeof LANGUAGE_PREFERENCES)[number], 'system'>;

/** Category colours for appointment types, venues and icon tiles. Each has a light and a dark value. */
export const HUE_NAMES = [
  'green',
  'blue',
  'pink',
  'violet',
  'teal',
  'cyan',
  'indigo',
  'orange',
  'fuchsia',
  'amber',
  'slate',
  'lime',
  'red',
  'brown',
] as const;
export type HueName = (typeof HUE_NAMES)[number];
