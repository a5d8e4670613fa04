import type { IconName } from '@/components/ui/icon';
import type { DeductionKind } from '@/constants/record-kinds';

export const DEDUCTION_ICONS: Record<DeductionKind, IconName> = {
  tip_out: 'account-arrow-right-outline',
  house_fee: 'storefront-outline',
  transport: 'taxi',
  supplies: 'shopping-outline',
  withholding: 'bank-outline',
};
