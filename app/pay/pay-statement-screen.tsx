import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';

import { PremiumRequiredState } from '@/components/premium-required-state';
import { Screen } from '@/components/screen';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useAppState, useFormatter, useIsPremium, useToday } from '@/hooks/use-app-store';
import { useVenue } from '@/hooks/use-venues';
import { isDateInRange } from '@/lib/domain/dates';
import { getPayPeriod, getPayPeriodRange } from '@/lib/domain/pay-periods';
import { calculatePayStatement, getInitialStatementVenueId } from '@/lib/domain/pay-statement';
import { getCurrencyUnit } from '@/lib/format/pay-text';

import { DeductionSection } from './deduction-section';
import { IncomeSection } from './income-section';
import { StatementSummaryCard } from './statement-summary-card';
import { VenueChips } from './venue-chips';

function LockedStatementScreen(): ReactElement {
  const { t } = useFormatter();
  return (
    <Screen title={t('pay.title')}>
      <PremiumRequiredState
        title={t('pay.lockedTitle')}
        message={t('pay.lockedMessage')}
        reason="analytics"
      />
    </Screen>
  );
}

function UnlockedStatementScreen(): ReactElement {
  const navigation = useNavigation();
  const { t, currency } = useFormatter();
  const dataset = useAppState((state) => state.dataset);
  const now = useAppState((state) => state.now);
  const today = useToday();
  const [venueId, setVenueId] = useState(() => getInitialStatementVenueId(dataset, today));
  const [date, setDate] = useState(today);
  const venue = useVenue(venueId);
  const roundingUnit = useMemo(() => getCurrencyUnit(currency), [currency]);
  const range = useMemo(() => getPayPeriodRange(getPayPeriod(venue), date), [venue, date]);
  const statement = useMemo(
    () => calculatePayStatement(dataset, { venue, range, now, roundingUnit }),
    [dataset, venue, range, now, roundingUnit],
  );

  return (
    <Screen
      title={t('pay.title')}
      actions={
        venue && (
          <IconButton
            icon="tune-variant"
            label={t('pay.settings.title')}
            onPress={() => navigation.navigate('VenueDetail', { venueId: venue.id })}
          />
        )
      }
    >
      <VenueChips venueId={venue?.id} onSelect={setVenueId} />
      <StatementSummaryCard statement={statement} range={range} date={date} onChangeDate={setDate} />
      <IncomeSection statement={statement} venue={venue} periodStartDate={range.startDate} />
      <DeductionSection
        statement={statement}
        newDeductionDefaults={{
          venueId: venue?.id,
          date: isDateInRange(today, range) ? today : range.endDate,
        }}
      />
      {!venue && (
        <Text variant="caption" color="muted" className="text-center">
          {t('pay.noVenueHint')}
        </Text>
      )}
      <Text variant="caption" color="muted" className="text-center">
        {t('pay.disclaimer')}
      </Text>
    </Screen>
  );
}

export function PayStatementScreen(): ReactElement {
  return useIsPremium() ? <UnlockedStatementScreen /> : <LockedStatementScreen />;
}
