import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { useFormatter } from '@/hooks/use-app-store';

import { AppearanceSection } from './appearance-section';
import { BackupPromptCard } from './backup-prompt-card';
import { DataSection } from './data-section';
import { EraseSection } from './erase-section';
import { PremiumCard } from './premium-card';
import { PremiumSection } from './premium-section';
import { PrivacySection } from './privacy-section';
import { ReminderSection } from './reminder-section';
import { WorkSection } from './work-section';

export function SettingsScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen isTab title={t('tabs.Settings')}>
      <PremiumCard />
      <BackupPromptCard />
      <PrivacySection />
      <ReminderSection />
      <WorkSection />
      <DataSection />
      <AppearanceSection />
      <PremiumSection />
      <EraseSection />
    </Screen>
  );
}
