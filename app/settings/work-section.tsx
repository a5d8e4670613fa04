export function WorkSection(): null {
  return null;
}
