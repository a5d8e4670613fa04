import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-app-store';
import { useClient } from '@/hooks/use-client';
import { useOverlays } from '@/hooks/use-overlays';

import { ClientPickerSheet } from './pickers/client-picker-sheet';
import { Icon } from './ui/icon';
import { ListRow } from './ui/list-row';
import { Text } from './ui/text';

interface ClientFieldProps {
  clientId: string | undefined;
  onChange: (clientId: string | undefined) => void;
  /** For a form that shows the warning note elsewhere. */
  isWarningHidden?: boolean;
}

/** A row of a form's `ListCard` that opens the client picker and shows the client's warning note. */
export function ClientField({ clientId, onChange, isWarningHidden }: ClientFieldProps): ReactElement {
  const { t, formatClientName, formatPrivateText } = useFormatter();
  const { openPicker } = useOverlays();
  const client = useClient(clientId);
  return (
    <>
      <ListRow
        variant="field"
        icon="account-outline"
        title={t('clients.client')}
        value={client ? formatClientName(client.name) : t('common.none')}
        onPress={() => openPicker(<ClientPickerSheet clientId={client?.id} onSelect={onChange} />)}
      />
      {client?.warningNote && !isWarningHidden ? (
        <View className="flex-row items-center gap-1.5 pb-2.5 pl-8">
          <Icon name="alert-outline" size={15} color="warning" />
          <Text variant="detail" color="warning" numberOfLines={2} className="flex-1">
            {formatPrivateText(client.warningNote)}
          </Text>
        </View>
      ) : null}
    </>
  );
}
