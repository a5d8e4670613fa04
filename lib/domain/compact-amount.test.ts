import { formatCompactAmount } from './compact-amount';

describe('formatCompactAmount', () => {
  it.each([
    [0, '0'],
    [820.4, '820'],
    [4640, '4.6k'],
    [5000, '5k'],
    [46_400, '46k'],
    [999_600, '1M'],
    [2_500_000_000, '2.5B'],
  ])('writes %d as %s in English', (value, expected) => {
    expect(formatCompactAmount(value * 100, 'en', '.')).toBe(expected);
  });

  it.each([
    [4600, '4600'],
    [46_000, '4.6万'],
    [460_000, '46万'],
    [12_000_000, '1200万'],
    [99_999_999, '1億'],
  ])('writes %d as %s in Japanese', (value, expected) => {
    expect(formatCompactAmount(value * 100, 'ja', '.')).toBe(expected);
  });

  it('uses the given decimal separator', () => {
    expect(formatCompactAmount(460_000, 'en', ',')).toBe('4,6k');
  });
});
