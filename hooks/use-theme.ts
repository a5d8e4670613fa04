import { createContext, useContext } from 'react';

import { DEFAULT_THEME_NAME } from '@/constants/appearance';
import { createTheme, type Theme } from '@/constants/theme';

export const ThemeContext = createContext<Theme>(createTheme(DEFAULT_THEME_NAME, 'light'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
