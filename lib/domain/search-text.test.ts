import { listSearchTerms, normalizeSearchText } from './search-text';

it.each([
  ['case', 'KENTA', 'kenta'],
  ['composed accents', 'Émile Nguyễn', 'emile nguyen'],
  ['combining accents', 'E\u0301mile', 'emile'],
  ['letters without a decomposition', 'Søren Łukasz Weiß', 'soren lukasz weiss'],
  ['typographic apostrophes', 'O’Neil', "o'neil"],
  ['full-width characters', 'Ｋｅｎ１２', 'ken12'],
  ['katakana', 'ハイボール', 'はいぼーる'],
  ['half-width katakana', 'ﾊｲﾎﾞｰﾙ', 'はいぼーる'],
  ['the space in a Japanese name', '森　健太', '森健太'],
  ['repeated white space', ' dry \n martini ', 'dry martini'],
])('ignores %s', (_description, text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it('keeps voiced kana distinct', () => {
  expect(normalizeSearchText('ガク').includes('か')).toBe(false);
});

it('splits a query at any white space', () => {
  expect(listSearchTerms(' モリ　Hibiki ')).toEqual(['もり', 'hibiki']);
});
