import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { NewPasscodeEntry } from '@/components/passcode/new-passcode-entry';
import { Screen } from '@/components/screen';
import { useFormatter } from '@/hooks/use-app-store';
import { useAppLock, useIsLocked } from '@/hooks/use-lock';
import { useResultReport } from '@/hooks/use-result-report';
import type { PasscodeResult } from '@/lib/store/passcode-checker';

import { CurrentPasscodeEntry } from './current-passcode-entry';

export function ChangePasscodeScreen(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const lock = useAppLock();
  const reportResult = useResultReport();
  const isLocked = useIsLocked();
  const [isVerified, setIsVerified] = useState(false);
  // Whoever unlocks next, perhaps with biometrics, has to know the current passcode too.
  if (isLocked && isVerified) setIsVerified(false);

  async function verify(passcode: string): Promise<PasscodeResult> {
    const result = await lock.verifyPasscode(passcode);
    setIsVerified(result === 'correct');
    return result;
  }

  function finishChange(): void {
    reportResult({ ok: true }, { message: t('passcode.changed') });
    navigation.goBack();
  }

  return (
    <Screen hasOwnList title={t('passcode.change')}>
      {isVerified ? (
        <NewPasscodeEntry title={t('passcode.newTitle')} onSaved={finishChange} />
      ) : (
        <CurrentPasscodeEntry title={t('passcode.currentTitle')} verify={verify} />
      )}
    </Screen>
  );
}
