export function EraseSection(): null {
  return null;
}
