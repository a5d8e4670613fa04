import { type ReactElement, useMemo } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { Divider } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { RadioRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer, useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { useSearchQuery } from '@/hooks/use-search-query';
import { searchCurrencies } from '@/lib/domain/currencies';
import { updateSettings } from '@/lib/store/settings-actions';

export function CurrencySheet(): ReactElement {
  const store = useAppStore();
  const { t, currency, deviceLocale } = useFormatter();
  const { askConfirmation } = useOverlays();
  const close = useCloseLayer();
  const reportResult = useResultReport();
  const [query, setQuery] = useSearchQuery();
  const namesByCode = useMemo(() => t('currency.names', { returnObjects: true }), [t]);
  const currencies = searchCurrencies(namesByCode, [currency, deviceLocale.currency], query);

  async function selectCurrency(code: string): Promise<void> {
    if (code === currency) return close();
    const isConfirmed = await askConfirmation({
      title: t('currency.confirmTitle', { to: code }),
      message: t('currency.confirmMessage', { from: currency, to: code }),
      confirmLabel: t('currency.confirm'),
    });
    if (!isConfirmed) return;
    if (reportResult(await updateSettings(store, { currency: code }), { message: t('currency.changed') }))
      close();
  }

  return (
    <Sheet isFullHeight title={t('currency.title')}>
      <SearchField placeholder={t('currency.search')} query={query} onChangeQuery={setQuery} />
      <List
        data={currencies}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <RadioRow
            title={name}
            subtitle={code === deviceLocale.currency ? t('currency.phoneCurrency') : undefined}
            value={code}
            isSelected={code === currency}
            onPress={() => selectCurrency(code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('currency.noMatch')} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Sheet>
  );
}
