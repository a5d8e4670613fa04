import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter, useToday } from '@/hooks/use-app-store';
import { useClient, useMemos, useVisitHistory } from '@/hooks/use-client';
import { getDatePart, toLocalDate } from '@/lib/domain/dates';
import { toHundredths } from '@/lib/domain/money';

import { BirthdayBadge } from './birthday-badge';
import { ClientAvatar } from './client-avatar';
import { Icon, type IconName } from './ui/icon';
import { Notice } from './ui/notice';
import { Text } from './ui/text';

interface SummaryLine {
  icon: IconName;
  label: string;
  /** A line without text is not shown. */
  text: string | undefined;
}

interface ClientSummaryProps {
  clientId: string;
  /** For a form that shows the warning note elsewhere. */
  isWarningHidden: boolean;
}

/** What to know just before meeting the client. Renders nothing when the client does not exist. */
export function ClientSummary({ clientId, isWarningHidden }: ClientSummaryProps): ReactElement | null {
  const { t, formatAmount, formatClientName, formatDate, formatPrivateText } = useFormatter();
  const today = useToday();
  const client = useClient(clientId);
  const lastMemo = useMemos(clientId).at(0);
  // An appointment that has just started is the current visit, so today counts only once it is recorded.
  const lastVisit = useVisitHistory(clientId).find(({ at, visit }) => visit || getDatePart(at) < today);
  if (!client) return null;

  const spent = lastVisit?.visit?.spent;
  const allLines: SummaryLine[] = [
    {
      icon: 'glass-cocktail',
      label: t('clients.summary.drinks'),
      text: formatPrivateText(client.drinks.join(t('clients.summary.separator'))),
    },
    {
      icon: 'chat-outline',
      label: t('clients.summary.topics'),
      text: formatPrivateText(client.topics.join(' · ')),
    },
    {
      icon: 'note-text-outline',
      label: t('clients.summary.lastMemo'),
      text:
        lastMemo && `${formatDate(toLocalDate(new Date(lastMemo.at)))} · ${formatPrivateText(lastMemo.text)}`,
    },
    {
      icon: 'history',
      label: t('clients.summary.lastVisit'),
      text:
        lastVisit &&
        formatDate(getDatePart(lastVisit.at)) + (spent ? ` · ${formatAmount(toHundredths(spent))}` : ''),
    },
  ];
  const lines = allLines.filter(({ text }) => text);

  return (
    <View className="gap-2 rounded-card border border-border bg-background p-3">
      <View className="flex-row items-center gap-2.5">
        <ClientAvatar name={client.name} size="small" />
        <Text variant="rowTitle" numberOfLines={2} className="flex-1">
          {formatClientName(client.name)}
        </Text>
        <BirthdayBadge client={client} />
      </View>
      {client.warningNote && !isWarningHidden ? (
        <Notice tone="warning" title={formatPrivateText(client.warningNote)} />
      ) : null}
      {lines.map(({ icon, label, text }) => (
        <View key={icon} className="flex-row gap-2">
          <Icon name={icon} size={16} color="muted" />
          <Text variant="detail" numberOfLines={3} className="flex-1">
            <Text variant="detailStrong" color="muted">{`${label}  `}</Text>
            {text}
          </Text>
        </View>
      ))}
      {lines.length === 0 && (
        <Text variant="detail" color="muted">
          {t('clients.summary.empty')}
        </Text>
      )}
    </View>
  );
}
