import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { requestNotificationPermission } from '@/lib/store/reminder-actions';

import { HeroPage } from './hero-page';
import type { StepProgress } from './step-indicator';

interface NotificationStepProps {
  progress: StepProgress;
  onDone: () => void;
}

export function NotificationStep({ progress, onDone }: NotificationStepProps): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  return (
    <HeroPage
      icon="bell-outline"
      title={t('onboarding.notificationTitle')}
      subtitle={t('onboarding.notificationSubtitle')}
      progress={progress}
      points={[
        {
          icon: 'eye-off-outline',
          title: t('onboarding.genericTitle'),
          detail: t('onboarding.genericDetail'),
        },
        {
          icon: 'format-list-bulleted',
          title: t('onboarding.listedTitle'),
          detail: t('onboarding.listedDetail'),
        },
      ]}
    >
      <Button
        label={t('onboarding.allowNotifications')}
        onPress={() => requestNotificationPermission(store).then(onDone)}
      />
      <Button variant="link" size="inline" label={t('onboarding.skip')} onPress={onDone} />
    </HeroPage>
  );
}
