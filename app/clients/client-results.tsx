import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback } from 'react';
import { Keyboard } from 'react-native';

import { ClientList } from '@/components/client-list';
import { ClientRow } from '@/components/client-row';
import { LIST_CONTENT_STYLE } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { ColorName } from '@/constants/theme';
import { useAppState, useFormatter, useToday } from '@/hooks/use-app-store';
import { useClientSearch } from '@/hooks/use-client-search';
import type { ClientView } from '@/lib/domain/client-views';
import { countDaysSinceContact, isContactOverdue } from '@/lib/domain/contact';
import type { Client } from '@/lib/domain/records';
import { formatBirthdayWithAge } from '@/lib/format/birthday-text';

import { useClientsInView } from './use-clients-in-view';

interface ClientResultsProps {
  query: string;
  view: ClientView;
  onChangeView: (view: ClientView) => void;
}

function NoResultsState({ query, view, onChangeView }: ClientResultsProps): ReactElement {
  const { t } = useFormatter();
  const noContactDays = useAppState((state) => state.dataset.settings.noContactDays);
  if (query.trim() !== '') {
    return (
      <EmptyState icon="magnify" title={t('clients.list.noMatch')} message={t('clients.list.noMatchHint')}>
        {(view === 'toContact' || view === 'birthdays') && (
          <Button
            variant="secondary"
            size="inline"
            label={t('clients.list.searchAll')}
            onPress={() => onChangeView('recent')}
          />
        )}
      </EmptyState>
    );
  }
  return view === 'birthdays' ? (
    <EmptyState
      icon="cake-variant-outline"
      iconColor="pink"
      title={t('clients.list.noBirthdays')}
      message={t('clients.list.noBirthdaysHint')}
    />
  ) : (
    <EmptyState
      icon="check-circle-outline"
      title={t('clients.list.noneOverdue')}
      message={t('clients.list.noneOverdueHint', { count: noContactDays })}
    />
  );
}

export const ClientResults = memo(function ClientResults(props: ClientResultsProps): ReactElement {
  const { query, view } = props;
  const formatter = useFormatter();
  const navigation = useNavigation();
  const today = useToday();
  const noContactDays = useAppState((state) => state.dataset.settings.noContactDays);
  const { matches, describeMatch } = useClientSearch(useClientsInView(view), query);

  const openClient = useCallback(
    (clientId: string) => {
      Keyboard.dismiss();
      navigation.navigate('ClientDetail', { clientId });
    },
    [navigation],
  );

  function getSubtitle(client: Client): [text: string, color: ColorName] {
    const { t } = formatter;
    const matchText = describeMatch(client);
    if (matchText) return [matchText, 'primary'];
    if (view === 'birthdays' && client.birthday)
      return [formatBirthdayWithAge(formatter, client.birthday, today), 'muted'];

    const color = isContactOverdue(client, today, noContactDays) ? 'warning' : 'muted';
    const count = countDaysSinceContact(client, today);
    if (!client.lastContactAt) return [t('clients.contact.never'), color];
    if (count === 0) return [t('clients.contact.today'), color];
    return [t(color === 'warning' ? 'clients.contact.overdue' : 'clients.contact.daysAgo', { count }), color];
  }

  return (
    <ClientList
      data={matches}
      filterKey={`${view}/${query}`}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListEmptyComponent={<NoResultsState {...props} />}
      renderItem={({ item: client }) => {
        const [subtitle, color] = getSubtitle(client);
        return <ClientRow client={client} subtitle={subtitle} subtitleColor={color} onPress={openClient} />;
      }}
    />
  );
});
