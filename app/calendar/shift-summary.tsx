import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TimeField } from '@/components/time-field';
import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section, SectionLabel } from '@/components/ui/section';
import { useAppStore, useFormatter, useLocalNow } from '@/hooks/use-app-store';
import { findRecord } from '@/lib/domain/collection';
import { getTimePart } from '@/lib/domain/dates';
import { sumAmounts, toHundredths } from '@/lib/domain/money';
import { createTimeSpan, type Occurrence } from '@/lib/domain/occurrences';
import { canEndAt, listNightEntries } from '@/lib/domain/visit-completion';

import { DETAIL_SEPARATOR } from './appointment-text';
import { SpanDuration } from './span-duration';

interface ShiftSummaryProps {
  shift: Occurrence;
  endTime: string;
  onChangeEndTime: (endTime: string) => void;
}

/** The actual end of a shift, and what its night already holds, so that nothing is logged twice. */
export function ShiftSummary({ shift, endTime, onChangeEndTime }: ShiftSummaryProps): ReactElement {
  const store = useAppStore();
  const { t, formatAmount, formatClientName } = useFormatter();
  const now = useLocalNow();
  // The dataset is the one from before the save, whose own entries would otherwise appear as the sheet closes.
  const [dataset] = useState(() => store.state.getState().dataset);
  const span = createTimeSpan(shift.date, getTimePart(shift.startAt), endTime);
  const entries = listNightEntries(dataset, { ...shift, ...span });

  return (
    <>
      <View className="gap-2">
        <View className="flex-row gap-2">
          <TimeField label={t('calendar.completion.actualEnd')} time={endTime} onChange={onChangeEndTime} />
          {canEndAt(shift, now) && (
            <Button
              variant="secondary"
              icon="clock-outline"
              label={t('calendar.completion.endNow')}
              onPress={() => onChangeEndTime(getTimePart(now))}
            />
          )}
        </View>
        <SpanDuration span={span} />
      </View>
      {entries.length > 0 && (
        <>
          <Section title={t('calendar.completion.alreadyLogged')}>
            <ListCard>
              {entries.map(({ id, kind, amount, clientId }) => {
                const client = findRecord(dataset.clients, clientId);
                const kindName = t(`earnings.kinds.${kind}`);
                const title = client
                  ? `${kindName}${DETAIL_SEPARATOR}${formatClientName(client.name)}`
                  : kindName;
                return (
                  <ListRow
                    key={id}
                    variant="field"
                    title={title}
                    value={formatAmount(toHundredths(amount))}
                  />
                );
              })}
              {entries.length > 1 && (
                <ListRow title={t('calendar.completion.total')} value={formatAmount(sumAmounts(entries))} />
              )}
            </ListCard>
          </Section>
          <SectionLabel title={t('calendar.completion.furtherAmounts')} />
        </>
      )}
    </>
  );
}
