import { getAnnualSavingPercent, listPurchasableProducts, type Product } from './products';

const MONTHLY: Product = { id: 'premium_monthly', type: 'monthly', displayPrice: '', priceMicros: 5_000_000 };
const ANNUAL: Product = { id: 'premium_annual', type: 'annual', displayPrice: '', priceMicros: 30_000_000 };
const LIFETIME: Product = {
  id: 'premium_lifetime',
  type: 'lifetime',
  displayPrice: '',
  priceMicros: 80_000_000,
};

describe('getAnnualSavingPercent', () => {
  it.each([
    [30_000_000, 50],
    [30_010_000, 49],
    [60_000_000, 0],
    [70_000_000, 0],
  ])('never overstates the saving of an annual price of %d micros', (priceMicros, expectedPercent) => {
    expect(getAnnualSavingPercent([MONTHLY, { ...ANNUAL, priceMicros }])).toBe(expectedPercent);
  });

  it('claims no saving without a monthly price to compare', () => {
    expect(getAnnualSavingPercent([ANNUAL, LIFETIME])).toBe(0);
  });
});

describe('listPurchasableProducts', () => {
  it('offers a subscriber only lifetime', () => {
    expect(listPurchasableProducts([ANNUAL, MONTHLY, LIFETIME], true)).toEqual([LIFETIME]);
  });
});
