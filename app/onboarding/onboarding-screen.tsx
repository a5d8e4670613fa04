import { type ReactElement, useState } from 'react';

import { useLockState } from '@/hooks/use-lock';

import { BiometricStep } from './biometric-step';
import { NotificationStep } from './notification-step';
import { PasscodeStep } from './passcode-step';
import { WelcomeStep } from './welcome-step';

const STEPS = ['welcome', 'passcode', 'biometrics', 'notifications'] as const;

export function OnboardingScreen({ onFinish }: { onFinish: (isRestoring: boolean) => void }): ReactElement {
  const biometricKind = useLockState((state) => state.biometricKind);
  const [requestedStep, setRequestedStep] = useState<(typeof STEPS)[number]>('welcome');
  const [isRestoring, setIsRestoring] = useState(false);
  const step = requestedStep === 'biometrics' && !biometricKind ? 'notifications' : requestedStep;
  const steps = STEPS.filter((name) => name !== 'biometrics' || biometricKind);
  const progress = { stepIndex: steps.indexOf(step), stepCount: steps.length };

  function startSetup(shouldRestore: boolean): void {
    setIsRestoring(shouldRestore);
    setRequestedStep('passcode');
  }

  if (step === 'welcome')
    return (
      <WelcomeStep progress={progress} onStart={() => startSetup(false)} onRestore={() => startSetup(true)} />
    );
  if (step === 'passcode') {
    return (
      <PasscodeStep
        progress={progress}
        isRestoring={isRestoring}
        onBack={() => setRequestedStep('welcome')}
        onDone={() => setRequestedStep('biometrics')}
      />
    );
  }
  if (step === 'biometrics' && biometricKind)
    return (
      <BiometricStep
        progress={progress}
        kind={biometricKind}
        onDone={() => setRequestedStep('notifications')}
      />
    );
  return <NotificationStep progress={progress} onDone={() => onFinish(isRestoring)} />;
}
