import { getDateOrder } from './date-order';

it.each([
  ['en-GB', 'DMY'],
  ['de-DE', 'DMY'],
  ['en-US', 'MDY'],
  ['ja-JP', 'YMD'],
])('gives %s the order %s', (languageTag, expectedOrder) => {
  expect(getDateOrder(languageTag)).toBe(expectedOrder);
});
