import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-app-store';
import { useMemos } from '@/hooks/use-client';
import { useOverlays } from '@/hooks/use-overlays';
import { toLocalDate } from '@/lib/domain/dates';
import type { Memo } from '@/lib/domain/records';

import { DetailSection, PagedCard } from './detail-section';

function MemoRow({ memo }: { memo: Memo }): ReactElement {
  const { t, formatDate, formatPrivateText } = useFormatter();
  const { openSheet } = useOverlays();
  const date = formatDate(toLocalDate(new Date(memo.at)));
  const text = formatPrivateText(memo.text);
  return (
    <Touchable
      label={`${date}, ${text}`}
      accessibilityHint={t('clients.memos.edit')}
      onPress={() => openSheet('MemoEditor', { clientId: memo.clientId, memoId: memo.id })}
      className="gap-0.5 py-2.5"
    >
      <Text variant="caption" color="muted">
        {date}
      </Text>
      <Text>{text}</Text>
    </Touchable>
  );
}

export function MemoSection({ clientId }: { clientId: string }): ReactElement {
  const { t } = useFormatter();
  const memos = useMemos(clientId);
  return (
    <DetailSection
      title={t('clients.memos.title')}
      emptyMessage={t('clients.memos.empty')}
      isEmpty={memos.length === 0}
    >
      <PagedCard items={memos} renderRow={(memo) => <MemoRow key={memo.id} memo={memo} />} />
    </DetailSection>
  );
}
