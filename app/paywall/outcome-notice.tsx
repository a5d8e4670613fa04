import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-app-store';

import type { UnsuccessfulOutcome } from './use-checkout';

const TONES: Record<UnsuccessfulOutcome, 'info' | 'warning' | 'error'> = {
  cancelled: 'info',
  restoreCancelled: 'info',
  nothingToRestore: 'info',
  pending: 'warning',
  refused: 'error',
  unreachable: 'error',
  notConfirmed: 'error',
  notSaved: 'error',
};

export function OutcomeNotice({ outcome }: { outcome: UnsuccessfulOutcome }): ReactElement {
  const { t } = useFormatter();
  const tone = TONES[outcome];
  const message = t(`paywall.outcomes.${outcome}`);
  // Notice announces only errors.
  useAnnouncement(tone === 'error' ? undefined : message);
  return <Notice tone={tone} icon={outcome === 'pending' ? 'clock-outline' : undefined} message={message} />;
}
