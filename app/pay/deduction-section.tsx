import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { SheetParams } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { toHundredths } from '@/lib/domain/money';
import type { PayStatement } from '@/lib/domain/pay-statement';

import { DEDUCTION_ICONS } from './deduction-icons';
import { StatementRow } from './statement-row';
import { StatementSection } from './statement-section';

const NOTE_PREVIEW_PATTERN = /^([^\n]{0,40})([\s\S]*)$/u;

/** Returns the start of the first line of `note`. */
function getNotePreview(note: string): string {
  return note.replace(NOTE_PREVIEW_PATTERN, (_note, start: string, rest: string) =>
    rest ? `${start}…` : start,
  );
}

interface DeductionSectionProps {
  statement: PayStatement;
  newDeductionDefaults: SheetParams['DeductionEditor'];
}

export function DeductionSection({ statement, newDeductionDefaults }: DeductionSectionProps): ReactElement {
  const { t, formatDay, formatPrivateText } = useFormatter();
  const { openSheet } = useOverlays();
  return (
    <StatementSection title={t('pay.deductions.title')} total={statement.deductionTotal}>
      <ListCard>
        <ListRow
          icon="plus"
          title={t('pay.deductions.add')}
          titleColor="primary"
          onPress={() => openSheet('DeductionEditor', newDeductionDefaults)}
        />
        {statement.deductions.map(({ id, kind, date, note, amount }) => (
          <StatementRow
            key={id}
            icon={DEDUCTION_ICONS[kind]}
            hue="orange"
            title={t(`pay.deductions.kinds.${kind}`)}
            subtitle={[formatDay(date), formatPrivateText(getNotePreview(note))].filter(Boolean).join(' · ')}
            amount={toHundredths(amount)}
            onPress={() => openSheet('DeductionEditor', { deductionId: id })}
          />
        ))}
      </ListCard>
    </StatementSection>
  );
}
