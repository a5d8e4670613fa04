export const APPOINTMENT_TYPES = [
  'shift',
  'reservation',
  'dohan',
  'after',
  'visit',
  'call',
  'meeting',
  'event',
  'beauty',
  'training',
  'off',
  'personal_errand',
  'delivery',
  'other',
] as const;
export type AppointmentType = (typeof APPOINTMENT_TYPES)[number];

export const APPOINTMENT_STATUSES = ['planned', 'done', 'cancelled'] as const;

export const EARNING_KINDS = ['sales', 'tip', 'commission'] as const;
export type EarningKind = (typeof EARNING_KINDS)[number];

export const DEDUCTION_KINDS = ['tip_out', 'house_fee', 'transport', 'supplies', 'withholding'] as const;
export type DeductionKind = (typeof DEDUCTION_KINDS)[number];

export const PRODUCT_TYPES = ['monthly', 'annual', 'lifetime'] as const;
export type ProductType = (typeof PRODUCT_TYPES)[number];
