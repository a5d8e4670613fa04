import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { useFormatter } from '@/hooks/use-app-store';
import { CLIENT_VIEWS, type ClientView } from '@/lib/domain/client-views';

import { useClientsInView } from './use-clients-in-view';

interface ClientViewChipsProps {
  view: ClientView;
  onChangeView: (view: ClientView) => void;
}

export const ClientViewChips = memo(function ClientViewChips({
  view,
  onChangeView,
}: ClientViewChipsProps): ReactElement {
  const { t } = useFormatter();
  const overdueCount = useClientsInView('toContact').length;

  function renderChip(option: ClientView): ReactElement {
    const label = t(`clients.views.${option}`);
    const isSelected = option === view;
    const count = option === 'toContact' ? overdueCount : 0;
    return (
      <Chip
        key={option}
        label={label}
        accessibilityLabel={count > 0 ? t('clients.list.viewWithCount', { view: label, count }) : label}
        isSelected={isSelected}
        onPress={() => onChangeView(option)}
        trailing={count > 0 && <Badge label={String(count)} color={isSelected ? 'onPrimary' : 'warning'} />}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={t('clients.list.views')} className="py-1.5">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-1.5 px-gutter"
      >
        {CLIENT_VIEWS.map(renderChip)}
      </ScrollView>
    </View>
  );
});
