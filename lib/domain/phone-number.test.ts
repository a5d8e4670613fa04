import { toDialString } from './phone-number';

it.each([
  ['+1 (555) 010-0142', '+15550100142'],
  ['０９０ー００００ー０１４２', '09000000142'],
  ['+44 (0)20 7946 0142', '+442079460142'],
  ['Work: 555.0142 ext. 12', '5550142'],
  ['LINE only', undefined],
])('dials "%s" as %s', (text, expected) => {
  expect(toDialString(text)).toBe(expected);
});
