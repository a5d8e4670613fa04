import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAppStore } from '@/hooks/use-app-store';
import { findRecord } from '@/lib/domain/collection';
import { getNotificationTarget } from '@/lib/domain/notification-plan';
import { findOccurrence } from '@/lib/domain/occurrences';

/** Returns the function that opens what a notification id refers to, or the reminder list if that is gone. */
export function useNotificationOpener(): (notificationId: string) => void {
  const navigation = useNavigation();
  const { state } = useAppStore();
  return useCallback(
    (notificationId) => {
      const { dataset } = state.getState();
      const target = getNotificationTarget(notificationId);
      if (target.kind === 'appointment' && findOccurrence(dataset, target.occurrenceKey)) {
        navigation.navigate('Tabs', { screen: 'Calendar', params: target.occurrenceKey }, { pop: true });
      } else if (target.kind === 'client' && findRecord(dataset.clients, target.clientId)) {
        navigation.navigate('ClientDetail', { clientId: target.clientId });
      } else {
        navigation.navigate('Reminders');
      }
    },
    [navigation, state],
  );
}
