import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createBilling } from '@/lib/billing/create-billing';
import { createPurchaseApi } from '@/lib/billing/purchase-api';
import type { StoreClient } from '@/lib/billing/store-client';
import type { Billing } from '@/lib/services/billing';
import type { Services } from '@/lib/services/services';

/** Billing over the local Expo module in `modules/store-billing`. */
export function createDeviceBilling(
  { secureStorage, errorLog }: Pick<Services, 'clock' | 'secureStorage' | 'errorLog'>,
  apiBaseUrl: string,
): Billing {
  return createBilling({
    secureStorage,
    errorLog,
    storeName: Platform.OS === 'ios' ? 'apple' : 'google',
    storeClient: requireNativeModule<StoreClient>('StoreBilling'),
    api: createPurchaseApi(apiBaseUrl),
  });
}
