export function PremiumCard(): null {
  return null;
}
