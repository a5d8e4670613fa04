import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/fake-services';

import { createDeviceAppWindow } from './app-window';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(async () => true), hide: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('keeps the splash screen up until it is told to hide it', () => {
  const appWindow = createDeviceAppWindow(createFakeServices(new Date(0)));
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  appWindow.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('blurs fully on iOS, and sets FLAG_SECURE under a new key each time on Android', async () => {
  const appWindow = createDeviceAppWindow(createFakeServices(new Date(0)));

  await appWindow.protectContent();
  await appWindow.protectContent();

  expect({
    blurIntensities: jest.mocked(enableAppSwitcherProtectionAsync).mock.calls.flat(),
    secureKeys: jest.mocked(preventScreenCaptureAsync).mock.calls.flat(),
  }).toEqual(
    Platform.select<object>({
      ios: { blurIntensities: [1, 1], secureKeys: [] },
      android: { blurIntensities: [], secureKeys: ['id-00000001', 'id-00000002'] },
    }),
  );
});
