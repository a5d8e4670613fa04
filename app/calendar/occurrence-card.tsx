import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { APPOINTMENT_TYPE_STYLES } from '@/constants/appointment-types';
import { useAppState, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useTheme } from '@/hooks/use-theme';
import { toLocalDateTime } from '@/lib/domain/dates';
import { getOccurrenceKey, type Occurrence } from '@/lib/domain/occurrences';
import { canComplete } from '@/lib/domain/visit-completion';

interface OccurrenceCardProps {
  occurrence: Occurrence;
  /** Names the occurrence in the label of the Complete button. */
  title: string;
  label: string;
  children: ReactNode;
}

/** A row of the day list. It opens the editor and, once the occurrence has started, has a Complete button. */
export function OccurrenceCard({ occurrence, title, label, children }: OccurrenceCardProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const hasCompleteButton = useAppState(({ now }) => canComplete(occurrence, toLocalDateTime(now)));
  const { type, status } = occurrence.appointment;
  const key = getOccurrenceKey(occurrence);
  const isDone = status === 'done';
  const edgeColor = colors[status === 'cancelled' ? 'border' : APPOINTMENT_TYPE_STYLES[type].hue];

  return (
    <View className="pb-2">
      <View className="flex-row overflow-hidden rounded-card border border-border bg-surface">
        <View className="w-1" style={{ backgroundColor: edgeColor }} />
        <Touchable
          label={label}
          onPress={() => openSheet('AppointmentEditor', { ...key, revealsSavedDate: true })}
          className="min-h-11 flex-1 flex-row items-center gap-3 px-3 py-2.5"
        >
          {children}
        </Touchable>
        {hasCompleteButton && (
          <Touchable
            label={t(isDone ? 'calendar.completion.editLabel' : 'calendar.completion.buttonLabel', {
              name: title,
            })}
            onPress={() => openSheet('CompleteVisit', key)}
            className="min-w-[68px] items-center justify-center border-l border-border px-1.5 py-1"
          >
            <Icon
              name={isDone ? 'check-circle' : 'check-circle-outline'}
              color={isDone ? 'success' : 'primary'}
            />
            <Text variant="badge" color={isDone ? 'success' : 'primary'} maxFontSizeMultiplier={1.3}>
              {t(isDone ? 'calendar.statuses.done' : 'calendar.completion.button')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
