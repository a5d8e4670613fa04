import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/pickers/option-sheet';
import { selectThemeName } from '@/components/theme-provider';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { COLOR_SCHEME_PREFERENCES, LANGUAGE_PREFERENCES } from '@/constants/appearance';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { updateSettings } from '@/lib/store/settings-actions';

import { CurrencySheet } from './currency-sheet';
import { ThemeSheet } from './theme-sheet';

const COLOR_SCHEME_ICONS = {
  system: 'cellphone',
  light: 'white-balance-sunny',
  dark: 'weather-night',
} as const;

export function AppearanceSection(): ReactElement {
  const store = useAppStore();
  const { t, currency } = useFormatter();
  const { openPicker } = useOverlays();
  const reportResult = useResultReport();
  const themeName = useAppState(selectThemeName);
  const colorScheme = useAppState((state) => state.dataset.settings.colorScheme);
  const language = useAppState((state) => state.dataset.settings.language);
  const getSubtitle = (preference: string): string | undefined =>
    preference === 'system' ? t('appearance.followsPhone') : undefined;

  function openColorSchemePicker(): void {
    openPicker(
      <OptionSheet
        title={t('appearance.colorScheme')}
        options={COLOR_SCHEME_PREFERENCES.map((value) => ({
          value,
          title: t(`appearance.colorSchemes.${value}`),
          subtitle: getSubtitle(value),
          icon: COLOR_SCHEME_ICONS[value],
        }))}
        value={colorScheme}
        onSelect={async (value) => reportResult(await updateSettings(store, { colorScheme: value }))}
      />,
    );
  }

  function openLanguagePicker(): void {
    openPicker(
      <OptionSheet
        title={t('appearance.language')}
        options={LANGUAGE_PREFERENCES.map((value) => ({
          value,
          title: t(`appearance.languages.${value}`),
          subtitle: getSubtitle(value),
        }))}
        value={language}
        onSelect={async (value) => reportResult(await updateSettings(store, { language: value }))}
      />,
    );
  }

  return (
    <Section title={t('appearance.title')}>
      <ListCard>
        <ListRow
          icon="palette-outline"
          iconColor="violet"
          title={t('appearance.theme')}
          value={t(`appearance.themes.${themeName}`)}
          onPress={() => openPicker(<ThemeSheet />)}
        />
        <ListRow
          icon="theme-light-dark"
          iconColor="violet"
          title={t('appearance.colorScheme')}
          value={t(`appearance.colorSchemes.${colorScheme}`)}
          onPress={openColorSchemePicker}
        />
        <ListRow
          icon="translate"
          iconColor="violet"
          title={t('appearance.language')}
          value={t(`appearance.languages.${language}`)}
          onPress={openLanguagePicker}
        />
        <ListRow
          icon="cash-multiple"
          iconColor="violet"
          title={t('currency.title')}
          value={currency}
          onPress={() => openPicker(<CurrencySheet />)}
        />
      </ListCard>
    </Section>
  );
}
