import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatter, useServices } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { toDialString } from '@/lib/domain/phone-number';

export function PhoneCard({ phoneNumber }: { phoneNumber: string }): ReactElement {
  const { errorLog, links } = useServices();
  const { t, formatPrivateText } = useFormatter();
  const { showToast } = useOverlays();
  const dialString = toDialString(phoneNumber);

  async function openPhoneApp(scheme: 'tel' | 'sms'): Promise<void> {
    try {
      await links.openUrl(`${scheme}:${dialString}`);
    } catch (error) {
      errorLog.record(error);
      showToast({ message: t('clients.phone.failed'), isError: true });
    }
  }

  return (
    <View className="min-h-[54px] flex-row items-center rounded-card border border-border bg-surface py-1 pl-3.5 pr-2">
      <Icon name="cellphone" color="muted" />
      <Text isTabular className="flex-1 px-2.5">
        {formatPrivateText(phoneNumber)}
      </Text>
      {dialString ? (
        <>
          <IconButton
            icon="phone-outline"
            label={t('clients.phone.call')}
            onPress={() => openPhoneApp('tel')}
          />
          <IconButton
            icon="message-text-outline"
            label={t('clients.phone.message')}
            onPress={() => openPhoneApp('sms')}
          />
        </>
      ) : null}
    </View>
  );
}
