import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { ClientList } from '@/components/client-list';
import { ClientRow } from '@/components/client-row';
import { Sheet } from '@/components/overlays/sheet';
import { ListCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field-error';
import { ListRow, RadioRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useClientSearch } from '@/hooks/use-client-search';
import { useCloseLayer } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { useSearchQuery } from '@/hooks/use-search-query';
import { isDuplicateName } from '@/lib/domain/client-suggestions';
import { listRecentClients } from '@/lib/domain/client-views';
import { nameSchema } from '@/lib/domain/field-schemas';
import { saveClient } from '@/lib/store/client-actions';

interface ClientPickerSheetProps {
  clientId: string | undefined;
  onSelect: (clientId: string | undefined) => void;
}

function CreateClientRow({ name, onCreate }: { name: string; onCreate: (id: string) => void }): ReactElement {
  const store = useAppStore();
  const { t, formatClientName } = useFormatter();
  const reportResult = useResultReport();
  const [newId] = useState(store.services.random.createId);
  const isDuplicate = useAppState((state) => isDuplicateName(state.dataset.clients, name, newId));
  const parsedName = nameSchema.safeParse(name);
  if (!parsedName.success) return <FieldError issue={parsedName.error.issues[0].message} />;

  async function createClient(): Promise<void> {
    if (reportResult(await saveClient(store, newId, { name, drinks: [], topics: [] }))) onCreate(newId);
  }

  return (
    <ListCard>
      <ListRow
        icon="account-plus-outline"
        title={t('clients.picker.create', { name: formatClientName(name) })}
        subtitle={t(isDuplicate ? 'clients.fields.duplicateName' : 'clients.picker.createHint')}
        onPress={createClient}
      />
    </ListCard>
  );
}

/** Picks a client, or creates one from the search text, and closes. */
export function ClientPickerSheet({ clientId, onSelect }: ClientPickerSheetProps): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const close = useCloseLayer();
  const [query, setQuery] = useSearchQuery();
  const clients = useAppState((state) => listRecentClients(state.dataset.clients));
  const { matches, describeMatch } = useClientSearch(clients, query);
  const typedName = query.trim();

  const selectClient = useCallback(
    (selectedId: string | undefined) => {
      onSelect(selectedId);
      close();
    },
    [onSelect, close],
  );

  return (
    <Sheet isFullHeight title={t('clients.picker.title')}>
      <SearchField placeholder={t('clients.picker.search')} query={query} onChangeQuery={setQuery} />
      <ClientList
        data={matches}
        filterKey={query}
        ListHeaderComponent={
          <View className="pb-2">
            {typedName ? (
              <CreateClientRow name={typedName} onCreate={selectClient} />
            ) : (
              <ListCard>
                <RadioRow
                  icon="account-off-outline"
                  iconColor="muted"
                  title={t('clients.picker.none')}
                  isSelected={clientId === undefined}
                  onPress={() => selectClient(undefined)}
                />
              </ListCard>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={typedName ? 'magnify' : 'account-multiple-outline'}
            message={t(typedName ? 'clients.list.noMatch' : 'clients.picker.empty')}
          />
        }
        renderItem={({ item: client }) => {
          const matchText = describeMatch(client);
          return (
            <ClientRow
              client={client}
              subtitle={matchText ?? formatPrivateText(client.warningNote ?? '')}
              subtitleColor={matchText ? 'muted' : 'warning'}
              isSelected={client.id === clientId}
              onPress={selectClient}
            />
          );
        }}
      />
    </Sheet>
  );
}
