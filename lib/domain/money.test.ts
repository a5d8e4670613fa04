import fc from 'fast-check';

import { fromHundredths, parseAmount, readAmount, sumAmounts, toHundredths } from './money';

describe('parseAmount', () => {
  it.each([
    ['250', '250.00'],
    ['0', '0.00'],
    ['23.5', '23.50'],
    ['.5', '0.50'],
    ['5.', '5.00'],
    ['007', '7.00'],
    ['1,250', '1250.00'],
    ['1,250.75', '1250.75'],
    ['12,50,000', '1250000.00'],
    ["1'250.50", '1250.50'],
    ['３０，０００', '30000.00'],
    ['１２．５', '12.50'],
    [' $ 1,250 ', '1250.00'],
    ['US$40', '40.00'],
    ['￥30,000', '30000.00'],
    ['30000円', '30000.00'],
    ['23,50', '23.50'],
    ['1.250,50', '1250.50'],
    ['1.250.000', '1250000.00'],
    ['999,999,999.99', '999999999.99'],
  ])('reads %j as %s where the decimal separator is a point', (text, expected) => {
    expect(parseAmount(text, '.')).toBe(expected);
  });

  it.each([
    ['23,50', '23.50'],
    ['1.250', '1250.00'],
    ['1 250,5 €', '1250.50'],
    ['1\u202F250\u00A0kr', '1250.00'],
    ['23.50', '23.50'],
    ['1,250.75', '1250.75'],
  ])('reads %j as %s where the decimal separator is a comma', (text, expected) => {
    expect(parseAmount(text, ',')).toBe(expected);
  });

  it('returns null for text that it refuses', () => {
    expect(parseAmount('1,2,3', '.')).toBeNull();
  });

  it.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
  ] as const)('reads back every amount as %s writes it', (locale, decimalSeparator) => {
    const numberFormat = new Intl.NumberFormat(locale);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 99_999_999_999 }), (hundredths) => {
        expect(parseAmount(numberFormat.format(hundredths / 100), decimalSeparator)).toBe(
          fromHundredths(hundredths),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('readAmount', () => {
  it.each([
    ['  ', 'required'],
    ['-5', 'negative'],
    ['-$5', 'negative'],
    ['$−5', 'negative'],
    ['－５', 'negative'],
    ['1.005', 'tooPrecise'],
    ['1.250', 'tooPrecise'],
    ['0,250', 'tooPrecise'],
    ['1000000000', 'tooLarge'],
    ['1,2,3', 'unreadable'],
    ['12 50', 'unreadable'],
    ['1,250 000', 'unreadable'],
    ['10-20', 'unreadable'],
    ['1e3', 'unreadable'],
    ['5k', 'unreadable'],
    ['3万', 'unreadable'],
    ['50¢', 'unreadable'],
    ['5²', 'unreadable'],
    ['$5€', 'unreadable'],
    ['$', 'unreadable'],
    ['.', 'unreadable'],
  ])('refuses %j as %s', (text, error) => {
    expect(readAmount(text, '.')).toEqual({ ok: false, error });
  });

  it('refuses a pasted page of digits', () => {
    expect(readAmount('1'.repeat(100_000), '.')).toEqual({ ok: false, error: 'unreadable' });
  });
});

describe('hundredths', () => {
  it.each([
    ['0.00', 0],
    ['0.07', 7],
    ['1.15', 115],
    ['-12.30', -1230],
    ['999999999.99', 99_999_999_999],
  ])('converts between %s and %d', (amount, hundredths) => {
    expect([toHundredths(amount), fromHundredths(hundredths)]).toEqual([hundredths, amount]);
  });

  it('sums without floating-point error', () => {
    expect(sumAmounts([{ amount: '0.10' }, { amount: '0.20' }])).toBe(30);
  });
});
