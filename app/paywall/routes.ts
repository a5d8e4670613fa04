import type { Registry } from '@/constants/routes';

export type PaywallScreens = {};
export type PaywallSheets = {
  Paywall: { reason: 'clientLimit' | 'venueLimit' | 'theme' | 'analytics' | 'csv' | 'settings' };
};

export const paywallScreens: Registry<PaywallScreens, 'screen'> = {};
export const paywallSheets: Registry<PaywallSheets, 'sheet'> = {};
