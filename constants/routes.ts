import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  /** Selects `date`, and with `appointmentId` also opens its editor. */
  Calendar: { appointmentId?: string; date: string } | undefined;
  Clients: undefined;
  Earnings: { month?: string } | undefined;
  Settings: undefined;
};

export type ScreenParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ClientDetail: { clientId: string };
  Analytics: undefined;
  Reminders: undefined;
  Venues: undefined;
  VenueDetail: { venueId: string };
  PayStatement: undefined;
  Backup: undefined;
  BackupImport: undefined;
  CsvExport: undefined;
  ClientImport: undefined;
  ChangePasscode: undefined;
};

/** A sheet receives its parameters as props. */
export type SheetParams = {
  /** Without `appointmentId`, creates an appointment. With `revealsSavedDate`, Calendar moves to the saved date. */
  AppointmentEditor: { appointmentId?: string; date?: string; clientId?: string; revealsSavedDate?: boolean };
  BookAgain: { clientId: string };
  CompleteVisit: { appointmentId: string; date: string };
  CopyAppointment: { appointmentId: string; date: string };
  ClientEditor: { clientId?: string };
  MemoEditor: { clientId: string; memoId?: string };
  VisitEditor: { clientId: string; visitId?: string };
  EntryEditor: { entryId?: string };
  GoalEditor: { month: string };
  PendingCommissions: { endMonth: string; monthCount: number };
  VenueEditor: { venueId?: string };
  PayPeriodEditor: { venueId: string };
  /** `effectiveDate` identifies the rate to edit. `defaultDate` is when a new rate starts. */
  HourlyRateEditor: { venueId: string; effectiveDate?: string; defaultDate?: string };
  /** `venueId` and `date` are the defaults of a new deduction. */
  DeductionEditor: { deductionId?: string; venueId?: string; date?: string };
  Erase: Record<string, never>;
  Paywall: { reason: 'clientLimit' | 'venueLimit' | 'theme' | 'analytics' | 'csv' | 'settings' };
  Legal: { document: 'terms' | 'privacy' };
};
export type SheetName = keyof SheetParams;

export interface ScreenProps<Name extends keyof ScreenParams> {
  route: { params: ScreenParams[Name] };
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation types useNavigation through this merge.
    interface RootParamList extends ScreenParams {}
  }
}
