import { registerApp } from '@/app/register-app';
import { createDeviceBilling } from '@/lib/device/billing';
import { createDeviceServices } from '@/lib/device/device-services';

// metro.config.js refuses to bundle this entry point unless the variable is an HTTPS address.
const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL as string;

const services = createDeviceServices();
registerApp({ ...services, billing: createDeviceBilling(services, apiBaseUrl) });
