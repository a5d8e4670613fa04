import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/pickers/option-sheet';
import { ListCard } from '@/components/ui/card';
import { ListRow, SwitchRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { BIOMETRIC_ICONS } from '@/constants/biometric-icons';
import { LOCK_TIMEOUT_SECOND_OPTIONS } from '@/constants/limits';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useLockState } from '@/hooks/use-lock';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import type { BiometricKind } from '@/lib/services/biometrics';
import { disableBiometrics, enableBiometrics } from '@/lib/store/biometric-actions';
import { updateSettings } from '@/lib/store/settings-actions';

function BiometricRow({ kind }: { kind: BiometricKind }): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const { showToast } = useOverlays();
  const reportResult = useResultReport();
  const isEnabled = useAppState((state) => state.dataset.device.biometricEnabled);
  const name = t(`biometrics.names.${kind}`);

  async function toggleBiometrics(): Promise<void> {
    const result = await (isEnabled
      ? disableBiometrics(store)
      : enableBiometrics(store, t('biometrics.prompt')));
    if (result === 'refused') showToast({ message: t('biometrics.refused', { name }), isError: true });
    else reportResult(result);
  }

  return (
    <SwitchRow
      icon={BIOMETRIC_ICONS[kind]}
      title={t('biometrics.unlockWith', { name })}
      isSelected={isEnabled}
      onPress={toggleBiometrics}
    />
  );
}

function LockTimeoutRow(): ReactElement {
  const { t } = useFormatter();
  const store = useAppStore();
  const { openPicker } = useOverlays();
  const reportResult = useResultReport();
  const timeoutSeconds = useAppState((state) => state.dataset.settings.lockTimeoutSec);
  const formatTimeout = (seconds: number): string =>
    seconds === 0 ? t('lock.timeoutImmediately') : t('lock.timeoutMinutes', { count: seconds / 60 });

  function openTimeoutPicker(): void {
    openPicker(
      <OptionSheet
        title={t('lock.timeoutTitle')}
        description={t('lock.timeoutDescription')}
        options={LOCK_TIMEOUT_SECOND_OPTIONS.map((value) => ({ value, title: formatTimeout(value) }))}
        value={timeoutSeconds}
        onSelect={async (lockTimeoutSec) => reportResult(await updateSettings(store, { lockTimeoutSec }))}
      />,
    );
  }

  return (
    <ListRow
      icon="timer-outline"
      title={t('lock.timeoutTitle')}
      value={formatTimeout(timeoutSeconds)}
      onPress={openTimeoutPicker}
    />
  );
}

export function PrivacySection(): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const biometricKind = useLockState((state) => state.biometricKind);
  return (
    <Section title={t('lock.sectionTitle')}>
      <ListCard>
        <ListRow
          icon="lock-outline"
          title={t('passcode.change')}
          onPress={() => navigation.navigate('ChangePasscode')}
        />
        {biometricKind && <BiometricRow kind={biometricKind} />}
        <LockTimeoutRow />
      </ListCard>
    </Section>
  );
}
