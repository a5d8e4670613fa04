import type { Registry } from '@/constants/routes';

import { LegalSheet } from './legal-sheet';
import { Paywall } from './paywall';

export type PaywallScreens = {};
export type PaywallSheets = {
  Paywall: { reason: 'clientLimit' | 'venueLimit' | 'theme' | 'analytics' | 'csv' | 'settings' };
  Legal: { document: 'terms' | 'privacy' };
};

export const paywallScreens: Registry<PaywallScreens, 'screen'> = {};
export const paywallSheets: Registry<PaywallSheets, 'sheet'> = {
  Paywall: () => Paywall,
  Legal: () => LegalSheet,
};
