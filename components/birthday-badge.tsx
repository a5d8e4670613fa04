import type { ReactElement } from 'react';

import { useFormatter, useToday } from '@/hooks/use-app-store';
import type { Client } from '@/lib/domain/records';
import { formatBirthdayCountdown } from '@/lib/format/birthday-text';

import { Badge } from './ui/badge';

/** Renders nothing unless the client's birthday is within a week. */
export function BirthdayBadge({ client }: { client: Client }): ReactElement | null {
  const { t } = useFormatter();
  const today = useToday();
  const countdown = formatBirthdayCountdown(t, client.birthday, today);
  return countdown ? <Badge icon="cake-variant" color="pink" label={countdown} /> : null;
}
