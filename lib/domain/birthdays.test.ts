import { countDaysUntilBirthday, getNextAge, getNextBirthday, isBirthdayNear } from './birthdays';

describe('getNextBirthday', () => {
  it.each([
    ['later this year', 2, 8, '2027-02-05', '2027-02-08'],
    ['today', 2, 5, '2027-02-05', '2027-02-05'],
    ['next year once it has passed', 2, 4, '2027-02-05', '2028-02-04'],
    ['on 28 February in a common year', 2, 29, '2027-02-05', '2027-02-28'],
    ['on 29 February in a leap year', 2, 29, '2027-03-01', '2028-02-29'],
    ['on 28 February in a common century year', 2, 29, '2100-01-01', '2100-02-28'],
  ])('finds a birthday %s', (_description, month, day, referenceDate, expected) => {
    expect(getNextBirthday({ month, day }, referenceDate)).toBe(expected);
  });
});

it('counts the days to a birthday across the new year', () => {
  expect(countDaysUntilBirthday({ month: 1, day: 2 }, '2027-12-30')).toBe(3);
});

it.each([
  [4, false],
  [5, true],
  [12, true],
  [13, false],
])('on 5 February, a birthday on day %i is near: %s', (day, expected) => {
  expect(isBirthdayNear({ month: 2, day }, '2027-02-05')).toBe(expected);
});

it('gives the age at the next birthday', () => {
  expect(getNextAge({ month: 2, day: 4, year: 1990 }, '2027-02-05')).toBe(38);
});

it('gives no age without a birth year', () => {
  expect(getNextAge({ month: 2, day: 29 }, '2027-02-05')).toBeUndefined();
});

it('gives no age for an imported birthday that is in the future', () => {
  expect(getNextAge({ month: 2, day: 8, year: 2029 }, '2027-02-05')).toBeUndefined();
});
