import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { useAppState, useFormatter, useIsPremium } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useSearchQuery } from '@/hooks/use-search-query';
import type { ClientView } from '@/lib/domain/client-views';
import { countRecords } from '@/lib/domain/collection';
import { countFreeSlots } from '@/lib/domain/free-limits';

import { ClientResults } from './client-results';
import { ClientViewChips } from './client-view-chips';

function NoClientsState({ onAdd }: { onAdd: () => void }): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerClassName="grow justify-center px-gutter pb-12">
      <EmptyState
        icon="account-multiple-outline"
        title={t('clients.list.empty')}
        message={t('clients.list.emptyHint')}
      >
        <View className="w-full max-w-[320px] gap-1">
          <Button icon="plus" label={t('clients.list.addFirst')} onPress={onAdd} />
          <Button
            variant="link"
            icon="file-import-outline"
            label={t('clients.list.import')}
            onPress={() => navigation.navigate('ClientImport')}
          />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

/** Holds the query, so that a keystroke does not render the header. */
function SearchableClients(): ReactElement {
  const { t } = useFormatter();
  const [query, setQuery] = useSearchQuery();
  const [view, setView] = useState<ClientView>('recent');
  return (
    <>
      <View className="px-gutter">
        <SearchField placeholder={t('clients.list.search')} query={query} onChangeQuery={setQuery} />
      </View>
      <ClientViewChips view={view} onChangeView={setView} />
      <ClientResults query={query} view={view} onChangeView={setView} />
    </>
  );
}

export function ClientsScreen(): ReactElement {
  const { t } = useFormatter();
  const { openSheet } = useOverlays();
  const isPremium = useIsPremium();
  const hasClients = useAppState((state) => countRecords(state.dataset.clients) > 0);
  const hasFreeSlot = useAppState((state) => countFreeSlots(state.dataset, 'clientLimit') > 0);

  function addClient(): void {
    if (isPremium || hasFreeSlot) openSheet('ClientEditor', {});
    else openSheet('Paywall', { reason: 'clientLimit' });
  }

  return (
    <Screen
      isTab
      hasOwnList
      title={t('tabs.Clients')}
      actions={<IconButton icon="plus" variant="filled" label={t('clients.add')} onPress={addClient} />}
    >
      {hasClients ? <SearchableClients /> : <NoClientsState onAdd={addClient} />}
    </Screen>
  );
}
