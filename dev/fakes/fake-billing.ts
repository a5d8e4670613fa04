import type { Billing } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';

export type FakeBilling = Billing;

export function createFakeBilling(
  _services: Pick<Services, 'clock' | 'secureStorage' | 'errorLog'>,
): FakeBilling {
  return { getEntitlement: async () => undefined };
}
