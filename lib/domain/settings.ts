import { z } from 'zod';

import { COLOR_SCHEME_PREFERENCES, LANGUAGE_PREFERENCES, THEME_NAMES } from '@/constants/appearance';
import {
  BIRTHDAY_LEAD_DAY_RANGE,
  LOCK_TIMEOUT_SECOND_OPTIONS,
  NO_CONTACT_DAY_RANGE,
} from '@/constants/limits';
import { PRODUCT_TYPES } from '@/constants/record-kinds';

import { instantSchema, timeSchema } from './field-schemas';

/** Preferences that a backup carries to another phone. */
export const settingsSchema = z.object({
  lockTimeoutSec: z.literal(LOCK_TIMEOUT_SECOND_OPTIONS),
  notificationStyle: z.enum(['generic', 'detailed']),
  birthdayLeadDays: z.int().min(BIRTHDAY_LEAD_DAY_RANGE.min).max(BIRTHDAY_LEAD_DAY_RANGE.max),
  noContactDays: z.int().min(NO_CONTACT_DAY_RANGE.min).max(NO_CONTACT_DAY_RANGE.max),
  reminderTime: timeSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  theme: z.enum(THEME_NAMES),
  colorScheme: z.enum(COLOR_SCHEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  discreet: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const entitlementSchema = z.object({
  premium: z.boolean(),
  productType: z.enum(PRODUCT_TYPES).optional(),
  expiresAt: instantSchema.optional(),
  /** The store lists the purchase, but the server has not yet supplied its real `expiresAt`. */
  isProvisional: z.boolean().optional(),
  checkedAt: instantSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** State of this installation, which a backup never contains. */
export const deviceStateSchema = z.object({
  biometricEnabled: z.boolean(),
  entitlement: entitlementSchema.optional(),
  lastBackupAt: instantSchema.optional(),
  /** Set by the first record change that no confirmed backup contains. */
  firstChangeAfterBackupAt: instantSchema.optional(),
  backupPromptDismissedAt: instantSchema.optional(),
});
export type DeviceState = z.infer<typeof deviceStateSchema>;
