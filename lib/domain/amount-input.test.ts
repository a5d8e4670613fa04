import { createAmountInputSchema, createOptionalAmountInputSchema, toAmountInput } from './amount-input';

describe('createAmountInputSchema', () => {
  it('gives the stored amount', () => {
    expect(createAmountInputSchema(',').parse('23,5')).toBe('23.50');
  });

  it('reports blank text with a locale key', () => {
    expect(createAmountInputSchema('.').safeParse('').error?.issues).toMatchObject([
      { message: 'amount.required' },
    ]);
  });
});

describe('createOptionalAmountInputSchema', () => {
  it('gives undefined for blank text', () => {
    expect(createOptionalAmountInputSchema('.').parse(' ')).toBeUndefined();
  });

  it('refuses an invalid amount', () => {
    expect(createOptionalAmountInputSchema('.').safeParse('-1').error?.issues).toMatchObject([
      { message: 'amount.negative' },
    ]);
  });
});

describe('toAmountInput', () => {
  it.each([
    ['250.00', '250'],
    ['23.50', '23,50'],
    [undefined, ''],
  ])('shows %s as %j', (amount, expected) => {
    expect(toAmountInput(amount, ',')).toBe(expected);
  });
});
