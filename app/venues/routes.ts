import type { Registry } from '@/constants/routes';

import { DeductionEditorSheet } from '../pay/deduction-editor-sheet';
import { PayStatementScreen } from '../pay/pay-statement-screen';
import { RemindersScreen } from '../reminders/reminders-screen';
import { HourlyRateEditorSheet } from './hourly-rate-editor-sheet';
import { PayPeriodEditorSheet } from './pay-period-editor-sheet';
import { VenueDetailScreen } from './venue-detail-screen';
import { VenueEditorSheet } from './venue-editor-sheet';
import { VenuesScreen } from './venues-screen';

export type VenuesScreens = {
  Reminders: undefined;
  Venues: undefined;
  VenueDetail: { venueId: string };
  PayStatement: undefined;
};
export type VenuesSheets = {
  VenueEditor: { venueId?: string };
  PayPeriodEditor: { venueId: string };
  /** `effectiveDate` identifies the rate to edit. `defaultDate` is when a new rate starts. */
  HourlyRateEditor: { venueId: string; effectiveDate?: string; defaultDate?: string };
  /** `venueId` and `date` are the defaults of a new deduction. */
  DeductionEditor: { deductionId?: string; venueId?: string; date?: string };
};

export const venuesScreens: Registry<VenuesScreens, 'screen'> = {
  Reminders: () => RemindersScreen,
  Venues: () => VenuesScreen,
  VenueDetail: () => VenueDetailScreen,
  PayStatement: () => PayStatementScreen,
};
export const venuesSheets: Registry<VenuesSheets, 'sheet'> = {
  VenueEditor: () => VenueEditorSheet,
  PayPeriodEditor: () => PayPeriodEditorSheet,
  HourlyRateEditor: () => HourlyRateEditorSheet,
  DeductionEditor: () => DeductionEditorSheet,
};
