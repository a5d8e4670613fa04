import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { useFormatter } from '@/hooks/use-app-store';
import { useBackButton } from '@/hooks/use-back-button';
import { useAppLock } from '@/hooks/use-lock';

import { PasscodeEntry } from './passcode-entry';

interface NewPasscodeEntryProps {
  title: string;
  onSaved: () => void;
}

/** Asks for a passcode twice and stores it. */
export function NewPasscodeEntry({ title, onSaved }: NewPasscodeEntryProps): ReactElement {
  const { t } = useFormatter();
  const lock = useAppLock();
  const [firstEntry, setFirstEntry] = useState<string>();
  const [failure, setFailure] = useState<'mismatch' | 'saveFailed'>();
  const isConfirming = firstEntry !== undefined;
  const restart = (): void => setFirstEntry(undefined);
  useBackButton(restart, isConfirming);

  async function acceptFirstEntry(passcode: string): Promise<boolean> {
    setFirstEntry(passcode);
    setFailure(undefined);
    return true;
  }

  async function confirmAndSave(passcode: string): Promise<boolean> {
    const isMatch = passcode === firstEntry;
    if (isMatch && (await lock.savePasscode(passcode))) {
      onSaved();
      return true;
    }
    setFailure(isMatch ? 'saveFailed' : 'mismatch');
    restart();
    return false;
  }

  if (isConfirming) {
    return (
      <PasscodeEntry
        title={t('passcode.confirmTitle')}
        hint={t('passcode.confirmHint')}
        digitCount={firstEntry.length}
        onSubmit={confirmAndSave}
        footer={<Button variant="quiet" label={t('passcode.startAgain')} onPress={restart} />}
      />
    );
  }
  return (
    <PasscodeEntry
      title={title}
      error={failure && t(`passcode.${failure}`)}
      hint={t('passcode.lengthHint')}
      onSubmit={acceptFirstEntry}
    />
  );
}
