import Constants from 'expo-constants';

import { registerApp } from '@/app/register-app';
import { createDeviceServices } from '@/lib/device/device-services';

import { createDevelopmentBilling } from './development-billing';
import { DEVELOPMENT_SERVER_PORT } from './development-values';

// The development server runs on the same computer as Metro.
const metroHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const apiBaseUrl = `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;

const services = createDeviceServices();
registerApp({ ...services, billing: createDevelopmentBilling(services, apiBaseUrl, { isPremium: false }) });
