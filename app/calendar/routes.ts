import type { Registry } from '@/constants/routes';

export type CalendarScreens = {};
export type CalendarSheets = {
  AppointmentEditor: { appointmentId?: string; date?: string; clientId?: string };
  BookAgain: { clientId: string };
};

export const calendarScreens: Registry<CalendarScreens, 'screen'> = {};
export const calendarSheets: Registry<CalendarSheets, 'sheet'> = {};
