import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useAppState, useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import type { Venue } from '@/lib/domain/records';
import { isReferenced } from '@/lib/domain/references';
import { deleteVenue, setVenueArchived } from '@/lib/store/venue-actions';

export function VenueRemovalButtons({ venue }: { venue: Venue }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useFormatter();
  const { askConfirmation } = useOverlays();
  const reportResult = useResultReport();
  const hasRecords = useAppState((state) => isReferenced(state.dataset, 'venues', venue.id));

  async function toggleArchived(): Promise<void> {
    const message = t(venue.archived ? 'venues.unarchivedToast' : 'venues.archivedToast');
    reportResult(await setVenueArchived(store, venue.id, !venue.archived), { message, canUndo: true });
  }

  function confirmArchival(): Promise<boolean> {
    return askConfirmation({
      title: t('venues.archiveInsteadTitle'),
      message: t('venues.archiveInsteadMessage'),
      confirmLabel: t('venues.archive'),
    });
  }

  async function removeVenue(): Promise<void> {
    if (hasRecords && !(await confirmArchival())) return;
    const message = t(hasRecords ? 'venues.archivedToast' : 'venues.deletedToast');
    if (reportResult(await deleteVenue(store, venue.id), { message, canUndo: true })) navigation.goBack();
  }

  return (
    <View className="mt-2 flex-row flex-wrap gap-2">
      <Button
        size="inline"
        variant="secondary"
        icon={venue.archived ? 'archive-arrow-up-outline' : 'archive-outline'}
        label={t(venue.archived ? 'venues.unarchive' : 'venues.archive')}
        onPress={toggleArchived}
        className="grow"
      />
      {!(venue.archived && hasRecords) && (
        <Button
          size="inline"
          variant="destructive"
          icon="trash-can-outline"
          label={t('common.delete')}
          onPress={removeVenue}
          className="grow"
        />
      )}
    </View>
  );
}
