import { searchCurrencies } from './currencies';

const NAMES_BY_CODE = { AUD: 'Australian Dollar', JPY: '日本円', PLN: 'Polish Złoty', USD: 'US Dollar' };

describe('searchCurrencies', () => {
  it.each([
    ['', ['USD', 'AUD', 'JPY', 'PLN']],
    ['dollar', ['USD', 'AUD']],
    ['jpy', ['JPY']],
    ['円', ['JPY']],
    ['zloty', ['PLN']],
    ['peso', []],
  ])('finds %j in %j', (query, expected) => {
    expect(searchCurrencies(NAMES_BY_CODE, ['USD', 'USD'], query).map(({ code }) => code)).toEqual(expected);
  });

  it('lists a pinned currency that has no name', () => {
    expect(searchCurrencies(NAMES_BY_CODE, ['TOP'], '')[0]).toEqual({ code: 'TOP', name: 'TOP' });
  });
});
