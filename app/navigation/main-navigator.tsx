import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactElement, useMemo } from 'react';

import { OverlayHost } from '@/components/overlays/overlay-host';
import type { ScreenParams } from '@/constants/routes';
import { useTheme } from '@/hooks/use-theme';

import { NotificationTapHandler } from '../reminders/notification-tap-handler';
import { SCREENS, SHEETS } from './registry';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<ScreenParams>();

interface MainNavigatorProps {
  /** Opens above the tabs at mount. */
  initialScreen?: 'BackupImport';
}

/** Every screen and sheet that the lock protects. */
export function MainNavigator({ initialScreen }: MainNavigatorProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialScreen && { index: 1, routes: [{ name: 'Tabs' }, { name: initialScreen }] }}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost sheets={SHEETS}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {Object.entries(SCREENS).map(([name, getComponent]) => (
            <Stack.Screen
              key={name}
              name={name as keyof ScreenParams}
              getComponent={getComponent as () => ComponentType}
            />
          ))}
        </Stack.Navigator>
        <NotificationTapHandler />
      </OverlayHost>
    </NavigationContainer>
  );
}
