import { DATE_ORDERS } from '@/constants/csv';

import { parseBirthday } from './parse-birthday';

it.each([
  '1990-03-04',
  '1990/3/4',
  '1990.03.04',
  '19900304',
  '１９９０／３／４',
  '1990年3月4日',
  '1990年03月04日(日)',
  '平成2年3月4日',
  'H2.3.4',
  '4 March 1990',
  'March 4, 1990',
  'Sunday, March 4th, 1990',
  '4th of March 1990',
  '4-Mar-90',
  '1990 Mar 4',
  '90/03/04',
  '32936',
  '1990-03-04 00:00:00',
  '1990-03-04T00:00:00Z',
])('reads %s as 4 March 1990 in every date order', (text) => {
  expect(DATE_ORDERS.map((dateOrder) => parseBirthday(text, dateOrder))).toEqual(
    Array(3).fill({ birthday: { year: 1990, month: 3, day: 4 }, orderUse: 'none' }),
  );
});

it.each(['--02-29', '--0229', '2/29', '29/02', '29.2.', '2月29日', '29 Feb', 'February 29', '29-Feb'])(
  'reads %s as 29 February without a year',
  (text) => {
    expect(parseBirthday(text, 'DMY')?.birthday).toStrictEqual({ month: 2, day: 29 });
  },
);

it.each([
  ['03/04/1990', 'DMY', { year: 1990, month: 4, day: 3 }],
  ['03/04/1990', 'MDY', { year: 1990, month: 3, day: 4 }],
  ['03/04/1990', 'YMD', { year: 1990, month: 3, day: 4 }],
  ['3/4', 'DMY', { month: 4, day: 3 }],
  ['3/4', 'YMD', { month: 3, day: 4 }],
  ['01/02/03', 'YMD', { year: 2001, month: 2, day: 3 }],
] as const)('reads the ambiguous %s in the order %s', (text, dateOrder, birthday) => {
  expect(parseBirthday(text, dateOrder)).toEqual({ birthday, orderUse: 'decided' });
});

it('reads a date in the other order when only that one is valid', () => {
  expect(parseBirthday('25/12/1990', 'MDY')).toEqual({
    birthday: { year: 1990, month: 12, day: 25 },
    orderUse: 'overruled',
  });
});

it('reads the first year of an era', () => {
  expect(parseBirthday('令和元年5月1日', 'YMD')?.birthday).toEqual({ year: 2019, month: 5, day: 1 });
});

it.each([
  '1990-02-29',
  '2/30',
  '13/13/1990',
  '1990',
  '1990-03',
  'March 1990',
  'May May',
  '040390',
  '1/2/3/4',
  'spring',
  '1800-01-01',
])('refuses %s', (text) => {
  expect(parseBirthday(text, 'DMY')).toBeUndefined();
});
