import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useFormatter, useToday } from '@/hooks/use-app-store';
import type { Client } from '@/lib/domain/records';
import { formatBirthdayCountdown } from '@/lib/format/birthday-text';

import { BirthdayBadge } from './birthday-badge';
import { ClientAvatar } from './client-avatar';
import { Icon } from './ui/icon';
import { Text } from './ui/text';
import { Touchable } from './ui/touchable';

interface ClientRowProps {
  client: Client;
  subtitle: string | undefined;
  subtitleColor: ColorName;
  /** Omit for a row that opens the client and is not a choice. */
  isSelected?: boolean;
  onPress: (clientId: string) => unknown;
}

/** Memoized, so that a search keystroke renders only the rows whose content changes. */
export const ClientRow = memo(function ClientRow({
  client,
  subtitle,
  subtitleColor,
  isSelected,
  onPress,
}: ClientRowProps): ReactElement {
  const { t, formatClientName } = useFormatter();
  const name = formatClientName(client.name);
  const countdown = formatBirthdayCountdown(t, client.birthday, useToday());
  const birthdayLabel = countdown && t('clients.birthday.description', { when: countdown });
  const isChoice = isSelected !== undefined;
  const choiceIcon = isSelected ? 'check-circle' : 'circle-outline';
  const nameText = (
    <Text variant="rowTitle" numberOfLines={1} className="shrink">
      {name}
    </Text>
  );
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-checked={isSelected}
      label={[name, subtitle, birthdayLabel].filter(Boolean).join(', ')}
      onPress={() => onPress(client.id)}
      className="mb-2 flex-row items-center gap-3 rounded-card border border-border bg-surface py-3 pl-3.5 pr-3"
    >
      <ClientAvatar name={client.name} />
      <View className="flex-1 gap-0.5">
        {countdown ? (
          <View className="flex-row items-center justify-between gap-2">
            {nameText}
            <BirthdayBadge client={client} />
          </View>
        ) : (
          nameText
        )}
        {subtitle ? (
          <Text variant="detail" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon name={isChoice ? choiceIcon : 'chevron-right'} color={isSelected ? 'primary' : 'muted'} />
    </Touchable>
  );
});
