import type { Entitlement } from '@/lib/domain/settings';

export interface Billing {
  getEntitlement(): Promise<Entitlement | undefined>;
}
