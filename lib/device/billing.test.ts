import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/fake-services';

import { createDeviceBilling } from './billing';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const EXPECTED_BY_PLATFORM = {
  ios: {
    url: 'https://apps.apple.com/account/subscriptions',
    proof: { store: 'apple', signedTransaction: 'sample-token' },
  },
  android: {
    url: 'https://play.google.com/store/account/subscriptions',
    proof: { store: 'google', productId: 'premium_annual', purchaseToken: 'sample-token' },
  },
};
const expected = EXPECTED_BY_PLATFORM[Platform.OS as 'ios' | 'android'];
const services = createFakeServices(new Date('2027-02-05T14:00:00Z'));

afterEach(() => jest.restoreAllMocks());

it("sends the native module's purchase in the form of this platform's store", async () => {
  const purchase = {
    productId: 'premium_annual',
    token: 'sample-token',
    isPending: false,
    isAcknowledged: true,
  };
  jest.mocked(requireNativeModule).mockReturnValue({ listPurchases: async () => [purchase] });
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Simulated network failure'));

  await createDeviceBilling(services, 'https://api.example.test').getEntitlement();

  const request = fetchSpy.mock.calls[0][0] as Request;
  expect(request.url).toBe('https://api.example.test/v1/purchases/verify');
  expect(await request.json()).toEqual(expected.proof);
});

it("links to this platform's subscriptions page", () => {
  expect(createDeviceBilling(services, 'https://api.example.test').subscriptionsUrl).toBe(expected.url);
});
