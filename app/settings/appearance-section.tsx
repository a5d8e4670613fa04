export function AppearanceSection(): null {
  return null;
}
