import { type Offer, selectOffers } from './offers';
import type { StoreOffer } from './store-client';

const REGULAR_PHASE = { displayPrice: '¥600', priceMicros: 600_000_000, period: 'P1M' };
const REGULAR_OFFER = { offerToken: 'regular', phases: [REGULAR_PHASE] };

function buildIntroductoryOffer(period: string, priceMicros = 0): StoreOffer {
  return { offerToken: 'introductory', phases: [{ displayPrice: '', priceMicros, period }, REGULAR_PHASE] };
}

function selectMonthlyOffer(offers: StoreOffer[]): Offer {
  return selectOffers([{ productId: 'premium_monthly', offers }])[0];
}

it.each(['P7D', 'P1W'])('selects a free trial of %s and shows the price that follows it', (period) => {
  expect(selectMonthlyOffer([REGULAR_OFFER, buildIntroductoryOffer(period)])).toEqual({
    offerToken: 'introductory',
    product: {
      id: 'premium_monthly',
      type: 'monthly',
      displayPrice: '¥600',
      priceMicros: 600_000_000,
      trialDayCount: 7,
    },
  });
});

it.each([
  ['no trial', []],
  ['a paid introductory price', [buildIntroductoryOffer('P1W', 100_000_000)]],
  ['a trial measured in months', [buildIntroductoryOffer('P1M')]],
])('selects the regular price when the store offers %s', (_, otherOffers) => {
  const { offerToken, product } = selectMonthlyOffer([...otherOffers, REGULAR_OFFER]);
  expect([offerToken, product.trialDayCount]).toEqual(['regular', undefined]);
});

it('lists only Premium products that have an offer, in display order', () => {
  const offers = selectOffers([
    { productId: 'premium_lifetime', offers: [{ phases: [REGULAR_PHASE] }] },
    { productId: 'other', offers: [REGULAR_OFFER] },
    { productId: 'premium_monthly', offers: [] },
    { productId: 'premium_annual', offers: [REGULAR_OFFER] },
  ]);
  expect(offers.map(({ product, offerToken }) => [product.type, offerToken])).toEqual([
    ['annual', 'regular'],
    ['lifetime', null],
  ]);
});
