import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { EARNING_KIND_STYLES } from '@/constants/earning-kinds';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { toHundredths } from '@/lib/domain/money';
import type { EarningEntry } from '@/lib/domain/records';

import { useEntryNames } from './use-entry-names';

interface EntryRowProps {
  entry: EarningEntry;
  /** The rows of one day join into a card, whose first and last rows draw its ends. */
  isFirst: boolean;
  isLast: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, isFirst, isLast }: EntryRowProps): ReactElement {
  const { t, formatAmount, formatPrivateText } = useFormatter();
  const { openSheet } = useOverlays();
  const names = useEntryNames(entry);
  const { icon, hue } = EARNING_KIND_STYLES[entry.kind];
  const title = t(`earnings.kinds.${entry.kind}`);
  const amount = formatAmount(toHundredths(entry.amount));
  const pendingLabel = entry.payoutStatus === 'pending' ? t('earnings.payoutStatuses.pending') : '';
  const detail = [names, formatPrivateText(entry.note)].filter(Boolean).join(' · ');

  return (
    <View
      className={clsx(
        'border-x border-border bg-surface px-3.5',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      <Touchable
        label={[title, amount, pendingLabel, detail].filter(Boolean).join(', ')}
        onPress={() => openSheet('EntryEditor', { entryId: entry.id })}
        className={clsx(
          'min-h-[60px] flex-row items-center gap-3 py-2.5',
          !isFirst && 'border-t border-border',
        )}
      >
        <IconTile name={icon} color={hue} />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text variant="rowTitle">{title}</Text>
            {pendingLabel ? <Badge label={pendingLabel} color="warning" /> : null}
          </View>
          {detail ? (
            <Text variant="detail" color="muted" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
        <Text variant="rowTitle" isTabular className="max-w-[55%] text-right">
          {amount}
        </Text>
      </Touchable>
    </View>
  );
});
