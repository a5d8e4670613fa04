import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ClientAvatar } from '@/components/client-avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { StatRow } from '@/components/ui/stat-row';
import { Text } from '@/components/ui/text';
import { useAppState, useAppStore, useFormatter, useToday } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { type HistoryEntry, sumSpent } from '@/lib/domain/client-history';
import { countDaysSinceContact, isContactOverdue } from '@/lib/domain/contact';
import type { Birthday, Client } from '@/lib/domain/records';
import { formatBirthdayCountdown, formatBirthdayWithAge } from '@/lib/format/birthday-text';
import { logContact } from '@/lib/store/client-actions';

const MAX_LARGE_NAME_LENGTH = 24;

interface ProfileCardProps {
  client: Client;
  history: HistoryEntry[];
}

function BirthdayLine({ birthday }: { birthday: Birthday }): ReactElement {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const countdown = formatBirthdayCountdown(t, birthday, today);
  const text = [formatBirthdayWithAge(formatter, birthday, today), countdown].filter(Boolean).join(' · ');
  return (
    <View
      accessible
      role="img"
      aria-label={t('clients.birthday.description', { when: text })}
      className="mt-1 max-w-full self-start"
    >
      <Badge icon="cake-variant" color={countdown ? 'pink' : 'muted'} label={text} />
    </View>
  );
}

function ClientStats({ client, history }: ProfileCardProps): ReactElement {
  const { t, formatAmount } = useFormatter();
  const today = useToday();
  const noContactDays = useAppState((state) => state.dataset.settings.noContactDays);
  const count = countDaysSinceContact(client, today);
  const contactStat =
    client.lastContactAt && count > 0
      ? { label: t('clients.stats.sinceContact'), value: t('clients.stats.days', { count }) }
      : {
          label: t('clients.stats.lastContact'),
          value: t(client.lastContactAt ? 'common.today' : 'clients.stats.never'),
        };
  return (
    <StatRow
      stats={[
        { label: t('clients.stats.visits', { count: history.length }), value: String(history.length) },
        { label: t('clients.stats.spent'), value: formatAmount(sumSpent(history)) },
        { ...contactStat, color: isContactOverdue(client, today, noContactDays) ? 'warning' : undefined },
      ]}
    />
  );
}

export function ProfileCard({ client, history }: ProfileCardProps): ReactElement {
  const store = useAppStore();
  const { t, formatClientName, formatPrivateText } = useFormatter();
  const { openSheet } = useOverlays();
  const reportResult = useResultReport();
  const name = formatClientName(client.name);

  async function recordContact(): Promise<void> {
    reportResult(await logContact(store, client.id), { message: t('clients.contact.logged'), canUndo: true });
  }

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        <ClientAvatar name={client.name} size="large" />
        <View className="flex-1">
          <Text role="heading" variant={name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'figure'}>
            {name}
          </Text>
          {client.phoneticName ? (
            <Text variant="detail" color="muted">
              {formatPrivateText(client.phoneticName)}
            </Text>
          ) : null}
          {client.birthday && <BirthdayLine birthday={client.birthday} />}
        </View>
      </View>
      <ClientStats client={client} history={history} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="inline"
          icon="message-check-outline"
          label={t('clients.contact.log')}
          onPress={recordContact}
          className="grow"
        />
        <Button
          size="inline"
          variant="secondary"
          icon="plus"
          label={t('clients.memos.add')}
          onPress={() => openSheet('MemoEditor', { clientId: client.id })}
          className="grow"
        />
      </View>
    </Card>
  );
}
