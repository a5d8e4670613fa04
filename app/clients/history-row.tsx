import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { APPOINTMENT_TYPE_STYLES } from '@/constants/appointment-types';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useVenue } from '@/hooks/use-venues';
import type { HistoryEntry } from '@/lib/domain/client-history';
import { getDatePart, getTimePart } from '@/lib/domain/dates';
import { toHundredths } from '@/lib/domain/money';
import { getOccurrenceKey } from '@/lib/domain/occurrences';

const MANUAL_VISIT_STYLE = { icon: 'map-marker-check-outline', hue: 'primary' } as const;

/** An appointment or a manual visit. Pressing it opens the matching editor. */
export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { at, venueId, occurrence, visit } = entry;
  const { t, formatAmount, formatDay, formatPrivateText, formatTime } = useFormatter();
  const { openSheet } = useOverlays();
  const venue = useVenue(venueId);
  const type = occurrence?.appointment.type;
  const { icon, hue } = type ? APPOINTMENT_TYPE_STYLES[type] : MANUAL_VISIT_STYLE;

  function openEditor(): void {
    if (occurrence) openSheet('AppointmentEditor', getOccurrenceKey(occurrence));
    else if (visit) openSheet('VisitEditor', { clientId: visit.clientId, visitId: visit.id });
  }

  const title = formatDay(getDatePart(at));
  const details = [
    formatTime(getTimePart(at)),
    type ? t(`calendar.types.${type}`) : t('clients.visits.visit'),
    venue && formatPrivateText(venue.name),
  ].filter(Boolean);
  const amount = visit?.spent && formatAmount(toHundredths(visit.spent));
  return (
    <ListRow
      icon={icon}
      iconColor={hue}
      title={title}
      subtitle={details.join(' · ')}
      accessibilityLabel={[title, ...details, amount].filter(Boolean).join(', ')}
      onPress={openEditor}
      trailing={
        amount ? (
          <Text variant="rowTitle" isTabular className="max-w-[45%] text-right">
            {amount}
          </Text>
        ) : null
      }
    />
  );
}
