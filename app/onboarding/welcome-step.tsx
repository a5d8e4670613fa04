import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useFormatter } from '@/hooks/use-app-store';

import { HeroPage } from './hero-page';
import type { StepProgress } from './step-indicator';

interface WelcomeStepProps {
  progress: StepProgress;
  onStart: () => void;
  onRestore: () => void;
}

export function WelcomeStep({ progress, onStart, onRestore }: WelcomeStepProps): ReactElement {
  const { t } = useFormatter();
  return (
    <HeroPage
      title={t('onboarding.appName')}
      subtitle={t('onboarding.tagline')}
      progress={progress}
      points={[
        {
          icon: 'calendar-month-outline',
          title: t('onboarding.calendarTitle'),
          detail: t('onboarding.calendarDetail'),
        },
        {
          icon: 'account-multiple-outline',
          title: t('onboarding.clientsTitle'),
          detail: t('onboarding.clientsDetail'),
        },
        {
          icon: 'shield-lock-outline',
          title: t('onboarding.privacyTitle'),
          detail: t('onboarding.privacyDetail'),
        },
      ]}
    >
      <Button label={t('onboarding.start')} onPress={onStart} />
      <Button variant="link" size="inline" label={t('onboarding.restore')} onPress={onRestore} />
    </HeroPage>
  );
}
