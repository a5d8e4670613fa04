import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { selectThemeName } from '@/components/theme-provider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { FREE_THEME_NAMES, THEME_NAMES, type ThemeName } from '@/constants/appearance';
import { useAppState, useAppStore, useFormatter, useIsPremium } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { updateSettings } from '@/lib/store/settings-actions';

import { ThemePreview } from './theme-preview';

function ThemeOption({ name }: { name: ThemeName }): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const reportResult = useResultReport();
  const isSelected = useAppState(selectThemeName) === name;
  const isLocked = !useIsPremium() && !FREE_THEME_NAMES.includes(name);
  const title = t(`appearance.themes.${name}`);

  async function selectTheme(): Promise<void> {
    if (isLocked) openSheet('Paywall', { reason: 'theme' });
    else reportResult(await updateSettings(store, { theme: name }));
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={isLocked ? t('appearance.lockedTheme', { name: title }) : title}
      onPress={selectTheme}
      className="w-[33.3%] gap-1.5 p-1"
    >
      <View className={clsx('rounded-button border-2', isSelected ? 'border-primary' : 'border-border')}>
        <ThemePreview name={name} />
      </View>
      <View className="flex-row items-center justify-center gap-1">
        {isSelected && <Icon name="check-circle" size={15} color="primary" />}
        {isLocked && <Icon name="crown" size={15} color="warning" />}
        <Text variant="detailStrong" color={isSelected ? 'primary' : 'foreground'} className="shrink">
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

/** Stays open after a choice, so that the user sees each theme applied. */
export function ThemeSheet(): ReactElement {
  const { t } = useFormatter();
  const isPremium = useIsPremium();
  return (
    <Sheet title={t('appearance.theme')}>
      <View role="radiogroup" aria-label={t('appearance.theme')} className="-mx-1 flex-row flex-wrap gap-y-2">
        {THEME_NAMES.map((name) => (
          <ThemeOption key={name} name={name} />
        ))}
      </View>
      {!isPremium && (
        <Text variant="detail" color="muted" className="text-center">
          {t('appearance.lockedThemesHint')}
        </Text>
      )}
    </Sheet>
  );
}
