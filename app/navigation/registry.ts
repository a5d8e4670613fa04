import type { ComponentType } from 'react';

import type { SheetRegistry } from '@/components/overlays/overlay-host';
import type { ScreenParams, ScreenProps } from '@/constants/routes';

import { BackupImportScreen } from '../backup/backup-import-screen';
import { BackupScreen } from '../backup/backup-screen';
import { ClientImportScreen } from '../backup/client-import-screen';
import { CsvExportScreen } from '../backup/csv-export-screen';
import { AppointmentEditorSheet } from '../calendar/appointment-editor-sheet';
import { BookAgainSheet } from '../calendar/book-again-sheet';
import { CompleteVisitSheet } from '../calendar/complete-visit-sheet';
import { CopyAppointmentSheet } from '../calendar/copy-appointment-sheet';
import { ClientDetailScreen } from '../clients/client-detail-screen';
import { ClientEditorSheet } from '../clients/client-editor-sheet';
import { MemoEditorSheet } from '../clients/memo-editor-sheet';
import { VisitEditorSheet } from '../clients/visit-editor-sheet';
import { AnalyticsScreen } from '../earnings/analytics-screen';
import { EntryEditorSheet } from '../earnings/entry-editor-sheet';
import { GoalEditorSheet } from '../earnings/goal-editor-sheet';
import { PendingCommissionsSheet } from '../earnings/pending-commissions-sheet';
import { ChangePasscodeScreen } from '../lock/change-passcode-screen';
import { EraseSheet } from '../lock/erase-sheet';
import { DeductionEditorSheet } from '../pay/deduction-editor-sheet';
import { PayStatementScreen } from '../pay/pay-statement-screen';
import { LegalSheet } from '../paywall/legal-sheet';
import { Paywall } from '../paywall/paywall';
import { RemindersScreen } from '../reminders/reminders-screen';
import { HourlyRateEditorSheet } from '../venues/hourly-rate-editor-sheet';
import { PayPeriodEditorSheet } from '../venues/pay-period-editor-sheet';
import { VenueDetailScreen } from '../venues/venue-detail-screen';
import { VenueEditorSheet } from '../venues/venue-editor-sheet';
import { VenuesScreen } from '../venues/venues-screen';

/** Each entry is a getter, so that a screen's module is evaluated when it first opens. */
type ScreenRegistry = {
  [Name in Exclude<keyof ScreenParams, 'Tabs'>]: () => ComponentType<ScreenProps<Name>>;
};

export const SCREENS: ScreenRegistry = {
  ClientDetail: () => ClientDetailScreen,
  Analytics: () => AnalyticsScreen,
  Reminders: () => RemindersScreen,
  Venues: () => VenuesScreen,
  VenueDetail: () => VenueDetailScreen,
  PayStatement: () => PayStatementScreen,
  Backup: () => BackupScreen,
  BackupImport: () => BackupImportScreen,
  CsvExport: () => CsvExportScreen,
  ClientImport: () => ClientImportScreen,
  ChangePasscode: () => ChangePasscodeScreen,
};

export const SHEETS: SheetRegistry = {
  AppointmentEditor: () => AppointmentEditorSheet,
  BookAgain: () => BookAgainSheet,
  CompleteVisit: () => CompleteVisitSheet,
  CopyAppointment: () => CopyAppointmentSheet,
  ClientEditor: () => ClientEditorSheet,
  MemoEditor: () => MemoEditorSheet,
  VisitEditor: () => VisitEditorSheet,
  EntryEditor: () => EntryEditorSheet,
  GoalEditor: () => GoalEditorSheet,
  PendingCommissions: () => PendingCommissionsSheet,
  VenueEditor: () => VenueEditorSheet,
  PayPeriodEditor: () => PayPeriodEditorSheet,
  HourlyRateEditor: () => HourlyRateEditorSheet,
  DeductionEditor: () => DeductionEditorSheet,
  Erase: () => EraseSheet,
  Paywall: () => Paywall,
  Legal: () => LegalSheet,
};
