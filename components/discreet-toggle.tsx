import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useResultReport } from '@/hooks/use-result-report';
import { setDiscreet } from '@/lib/store/settings-actions';

import { IconButton, type IconButtonVariant } from './ui/icon-button';

/** The rightmost button of every header. */
export const DiscreetToggle = memo(function DiscreetToggle({
  variant = 'outlined',
}: {
  variant?: IconButtonVariant;
}): ReactElement {
  const store = useAppStore();
  const { t, isDiscreet } = useFormatter();
  const reportResult = useResultReport();

  // Returns no promise, so that a slow write never blocks the next tap.
  function toggleDiscreet(): void {
    Keyboard.dismiss();
    void setDiscreet(store, !isDiscreet).then(reportResult);
  }

  return (
    <IconButton
      icon={isDiscreet ? 'eye-off-outline' : 'eye-outline'}
      variant={isDiscreet ? 'filled' : variant}
      label={t('discreet.toggle')}
      isOn={isDiscreet}
      onPress={toggleDiscreet}
    />
  );
});
