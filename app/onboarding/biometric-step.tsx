import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { BIOMETRIC_ICONS } from '@/constants/biometric-icons';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import type { BiometricKind } from '@/lib/services/biometrics';
import { enableBiometrics } from '@/lib/store/biometric-actions';

import { HeroPage } from './hero-page';
import type { StepProgress } from './step-indicator';

interface BiometricStepProps {
  progress: StepProgress;
  kind: BiometricKind;
  onDone: () => void;
}

export function BiometricStep({ progress, kind, onDone }: BiometricStepProps): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const [error, setError] = useState<string>();
  const name = t(`biometrics.names.${kind}`);

  async function turnOnBiometrics(): Promise<void> {
    const result = await enableBiometrics(store, t('biometrics.prompt'));
    if (result === 'refused') setError(t('biometrics.refused', { name }));
    else if (!result.ok) setError(t('storage.writeFailed'));
    else onDone();
  }

  return (
    <HeroPage
      icon={BIOMETRIC_ICONS[kind]}
      title={t('biometrics.unlockWith', { name })}
      subtitle={t('onboarding.biometricSubtitle')}
      progress={progress}
      points={[
        { icon: 'dialpad', title: t('onboarding.fallbackTitle'), detail: t('onboarding.fallbackDetail') },
        {
          icon: 'account-lock-outline',
          title: t('onboarding.enrolmentTitle'),
          detail: t('onboarding.enrolmentDetail'),
        },
      ]}
    >
      {error ? <Notice tone="error" message={error} /> : null}
      <Button label={t('onboarding.useBiometrics', { name })} onPress={turnOnBiometrics} />
      <Button variant="link" size="inline" label={t('onboarding.skip')} onPress={onDone} />
    </HeroPage>
  );
}
