import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { DEFAULT_THEME_NAME, FREE_THEME_NAMES, type ThemeName } from '@/constants/appearance';
import { createTheme } from '@/constants/theme';
import { useAppState, useServices } from '@/hooks/use-app-store';
import { ThemeContext } from '@/hooks/use-theme';
import { type AppState, selectIsPremium } from '@/lib/store/app-state';

/** The stored choice of a Premium theme is kept after a lapse, so it returns with Premium. */
export function selectThemeName(state: AppState): ThemeName {
  const { theme } = state.dataset.settings;
  return FREE_THEME_NAMES.includes(theme) || selectIsPremium(state) ? theme : DEFAULT_THEME_NAME;
}

/** Supplies the theme both as NativeWind variables and through `useTheme`. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const { appWindow } = useServices();
  const themeName = useAppState(selectThemeName);
  const preference = useAppState((state) => state.dataset.settings.colorScheme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  const theme = useMemo(() => createTheme(themeName, colorScheme), [themeName, colorScheme]);
  const variables = useMemo(
    () =>
      vars(
        Object.fromEntries(Object.entries(theme.colors).map(([name, color]) => [`--color-${name}`, color])),
      ),
    [theme],
  );
  useEffect(() => appWindow.setBackgroundColor(theme.colors.background), [appWindow, theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1 overflow-hidden" style={variables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}
