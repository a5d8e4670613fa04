export function ReminderSection(): null {
  return null;
}
