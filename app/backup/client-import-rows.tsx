import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { type IconName, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-app-store';
import type { RowError } from '@/lib/csv/parse-clients';
import type { ImportedClient } from '@/lib/domain/client-import';
import { translateIssue } from '@/lib/format/translate';

const MAX_QUOTED_LENGTH = 40;

interface RowFrameProps {
  icon: IconName;
  color: ColorName;
  title: string;
  badge?: ReactNode;
  children: ReactNode;
}

function RowFrame({ icon, color, title, badge, children }: RowFrameProps): ReactElement {
  return (
    <Card accessible className="mb-2 flex-row items-center gap-3 py-2.5">
      <IconTile name={icon} color={color} />
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        {children}
      </View>
      {badge}
    </Card>
  );
}

interface ClientRowProps {
  client: ImportedClient;
  status: 'new' | 'overLimit' | 'duplicate';
}

export function ImportedClientRow({ client, status }: ClientRowProps): ReactElement {
  const { t, formatBirthday, formatClientName, formatPrivateText } = useFormatter();
  const { birthday, phoneNumber, drinks, topics, warningNote, notes } = client;
  const details = [
    birthday && formatBirthday(birthday),
    phoneNumber,
    ...drinks,
    ...topics,
    warningNote,
    notes,
  ];
  const summary = formatPrivateText(details.filter(Boolean).join(' · '));
  return (
    <RowFrame
      icon={status === 'duplicate' ? 'account-multiple-outline' : 'account-plus-outline'}
      color={status === 'new' ? 'primary' : 'slate'}
      title={formatClientName(client.name)}
      badge={
        status === 'overLimit' && <Badge icon="crown" color="warning" label={t('csv.import.overLimit')} />
      }
    >
      {summary ? (
        <Text variant="detail" color="muted" numberOfLines={2}>
          {summary}
        </Text>
      ) : null}
    </RowFrame>
  );
}

export function InvalidRow({ error }: { error: RowError }): ReactElement {
  const { t, formatClientName, formatPrivateText } = useFormatter();
  const rowLabel = t('csv.import.row', { rowNumber: error.rowNumber });
  return (
    <RowFrame
      icon="alert-circle-outline"
      color="error"
      title={error.name ? `${rowLabel} · ${formatClientName(error.name)}` : rowLabel}
    >
      <Text variant="detail" color="muted">
        {t(`csv.import.rowErrors.${error.code}`, {
          value: 'value' in error ? formatPrivateText(error.value.slice(0, MAX_QUOTED_LENGTH)) : '',
          field: 'field' in error ? t(`csv.import.fields.${error.field}`) : '',
          issue: 'issue' in error ? translateIssue(t, error.issue) : '',
        })}
      </Text>
    </RowFrame>
  );
}
