import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useFormatter } from '@/hooks/use-app-store';
import { useAppLock } from '@/hooks/use-lock';
import { normalizeSearchText } from '@/lib/domain/search-text';

interface EraseFormProps {
  /** Lays the parts out, so that `button` can stay above the keyboard. */
  children: (fields: ReactElement, button: ReactElement) => ReactElement;
}

/** Erases all data once the confirmation word is typed. On success, onboarding replaces the form. */
export function EraseForm({ children: renderLayout }: EraseFormProps): ReactElement {
  const { t } = useFormatter();
  const lock = useAppLock();
  const [typedText, setTypedText] = useState('');
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const word = t('erase.word');
  const isConfirmed = normalizeSearchText(typedText.trim()) === normalizeSearchText(word);

  async function eraseAllData(): Promise<void> {
    setStatus('erasing');
    if (!(await lock.eraseAllData()).ok) setStatus('failed');
  }

  return renderLayout(
    <>
      <Notice tone="warning" title={t('erase.warningTitle')} message={t('erase.warningMessage')} />
      <Text color="muted">{t('erase.keptItems')}</Text>
      <TextField
        isPublic
        label={t('erase.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        enterKeyHint="done"
      />
    </>,
    <>
      {status === 'failed' && <Notice tone="error" message={t('erase.failed')} />}
      <Button
        variant="destructive"
        icon="delete-outline"
        label={t('erase.confirm')}
        isDisabled={!isConfirmed}
        isLoading={status === 'erasing'}
        onPress={eraseAllData}
      />
    </>,
  );
}
