import type { Registry } from '@/constants/routes';

import { AppointmentEditorSheet } from './appointment-editor-sheet';
import { BookAgainSheet } from './book-again-sheet';
import { CompleteVisitSheet } from './complete-visit-sheet';
import { CopyAppointmentSheet } from './copy-appointment-sheet';

export type CalendarScreens = {};
export type CalendarSheets = {
  /** Without `appointmentId`, creates an appointment. With `revealsSavedDate`, Calendar moves to the saved date. */
  AppointmentEditor: { appointmentId?: string; date?: string; clientId?: string; revealsSavedDate?: boolean };
  BookAgain: { clientId: string };
  CompleteVisit: { appointmentId: string; date: string };
  CopyAppointment: { appointmentId: string; date: string };
};

export const calendarScreens: Registry<CalendarScreens, 'screen'> = {};
export const calendarSheets: Registry<CalendarSheets, 'sheet'> = {
  AppointmentEditor: () => AppointmentEditorSheet,
  BookAgain: () => BookAgainSheet,
  CompleteVisit: () => CompleteVisitSheet,
  CopyAppointment: () => CopyAppointmentSheet,
};
