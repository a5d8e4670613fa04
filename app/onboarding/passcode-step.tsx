import type { ReactElement } from 'react';
import { View } from 'react-native';

import { NewPasscodeEntry } from '@/components/passcode/new-passcode-entry';
import { StandalonePage } from '@/components/standalone-page';
import { IconButton } from '@/components/ui/icon-button';
import { useFormatter } from '@/hooks/use-app-store';
import { useBackButton } from '@/hooks/use-back-button';

import { StepIndicator, type StepProgress } from './step-indicator';

interface PasscodeStepProps {
  progress: StepProgress;
  isRestoring: boolean;
  onBack: () => void;
  onDone: () => void;
}

export function PasscodeStep({ progress, isRestoring, onBack, onDone }: PasscodeStepProps): ReactElement {
  const { t } = useFormatter();
  useBackButton(onBack);
  return (
    <StandalonePage>
      <View className="flex-row items-center justify-between px-3.5 pt-1.5">
        <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        <StepIndicator {...progress} />
        <View className="w-11" />
      </View>
      <NewPasscodeEntry
        title={t(isRestoring ? 'onboarding.restorePasscodeTitle' : 'onboarding.passcodeTitle')}
        onSaved={onDone}
      />
    </StandalonePage>
  );
}
