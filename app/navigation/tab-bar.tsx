import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { TabParams } from '@/constants/routes';
import { useFormatter, useServices } from '@/hooks/use-app-store';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Calendar: { selected: 'calendar-month', unselected: 'calendar-month-outline' },
  Clients: { selected: 'account-multiple', unselected: 'account-multiple-outline' },
  Earnings: { selected: 'wallet', unselected: 'wallet-outline' },
  Settings: { selected: 'cog', unselected: 'cog-outline' },
};

/** iOS has no trait for the `tab` and `tablist` roles. To VoiceOver a tab is a button inside a tab bar. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useFormatter();
  const { haptics } = useServices();

  function selectTab(route: (typeof state.routes)[number]): void {
    haptics.play('selection');
    // A list that uses useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View {...TAB_LIST_PROPS} collapsable={false} className="w-full max-w-content flex-row self-center">
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'muted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              label={t(`tabs.${name}`)}
              onPress={() => selectTab(route)}
              className="min-h-[54px] flex-1 items-center justify-center gap-0.5"
            >
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} size={24} color={color} />
              <Text variant="badge" color={color} maxFontSizeMultiplier={1.3} numberOfLines={1}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
