export function NotificationTapHandler(): null {
  return null;
}
