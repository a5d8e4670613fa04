import type { DevelopmentBilling } from '../development-billing';

export function StoreControls(_props: { billing: DevelopmentBilling }): null {
  return null;
}
