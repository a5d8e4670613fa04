import { deviceRandom } from './random';

jest.mock('expo-crypto', () => ({ getRandomValues: (bytes: Uint8Array) => bytes.fill(7) }));

it('takes bytes from the secure generator', () => {
  expect([...deviceRandom.createBytes(3)]).toEqual([7, 7, 7]);
});
