import { decodeText } from './decode-text';

const SHIFT_JIS_BYTES = Uint8Array.of(0x90, 0x58, 0xfb, 0xfc);

it.each([
  ['utf-8', Uint8Array.of(0xef, 0xbb, 0xbf, 0xe6, 0xa3, 0xae), '森'],
  ['shift_jis', SHIFT_JIS_BYTES, '森髙'],
  ['windows-1252', Uint8Array.of(0xc9, 0x80), 'É€'],
  ['utf-16le', Uint8Array.of(0xff, 0xfe, 0xee, 0x68), '森'],
] as const)('decodes %s', (encoding, bytes, expectedText) => {
  expect(decodeText(bytes, encoding)).toBe(expectedText);
});

it('returns undefined for bytes that are invalid in the encoding', () => {
  expect(decodeText(SHIFT_JIS_BYTES, 'utf-8')).toBeUndefined();
});
