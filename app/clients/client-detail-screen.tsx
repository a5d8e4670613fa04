import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import type { ScreenProps } from '@/constants/routes';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { useClient, useVisitHistory } from '@/hooks/use-client';
import { useHasDrawnFirstFrame } from '@/hooks/use-has-drawn-first-frame';
import { useOverlays } from '@/hooks/use-overlays';
import { useResultReport } from '@/hooks/use-result-report';
import { deleteClient } from '@/lib/store/client-actions';

import { MemoSection } from './memo-section';
import { PhoneCard } from './phone-card';
import { PreferenceSections } from './preference-sections';
import { ProfileCard } from './profile-card';
import { UpcomingSection } from './upcoming-section';
import { VisitSection } from './visit-section';

export function ClientDetailScreen({ route }: ScreenProps<'ClientDetail'>): ReactElement {
  const { clientId } = route.params;
  const store = useAppStore();
  const navigation = useNavigation();
  const { t, formatPrivateText } = useFormatter();
  const { askConfirmation, openSheet } = useOverlays();
  const reportResult = useResultReport();
  const client = useClient(clientId);
  const history = useVisitHistory(clientId);
  const hasDrawnFirstFrame = useHasDrawnFirstFrame();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('clients.delete.title'),
      message: t('clients.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const result = await deleteClient(store, clientId);
    if (reportResult(result, { message: t('clients.delete.done'), canUndo: true })) navigation.goBack();
  }

  if (!client) {
    return (
      <Screen title={t('clients.client')}>
        <EmptyState icon="account-off-outline" iconColor="muted" message={t('clients.missing')} />
      </Screen>
    );
  }

  const editClient = (): void => openSheet('ClientEditor', { clientId });
  return (
    <Screen
      title={t('clients.client')}
      actions={<IconButton icon="pencil-outline" label={t('clients.edit')} onPress={editClient} />}
    >
      <ProfileCard client={client} history={history} />
      {client.warningNote ? <Notice tone="warning" title={formatPrivateText(client.warningNote)} /> : null}
      {client.phoneNumber ? <PhoneCard phoneNumber={client.phoneNumber} /> : null}
      <PreferenceSections client={client} onEdit={editClient} />
      <MemoSection clientId={clientId} />
      {/* These start below the fold, so the screen slides in without waiting for them. */}
      {hasDrawnFirstFrame && <UpcomingSection clientId={clientId} />}
      {hasDrawnFirstFrame && <VisitSection clientId={clientId} history={history} />}
      <Button
        variant="destructive"
        icon="trash-can-outline"
        label={t('clients.delete.button')}
        onPress={confirmDeletion}
        className="mt-3"
      />
    </Screen>
  );
}
