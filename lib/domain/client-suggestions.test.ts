import { buildClient } from '@/tests/support/builders';

import { isDuplicateName, listDrinkSuggestions } from './client-suggestions';
import { createCollection } from './collection';

const CLIENTS = createCollection([
  buildClient({ drinks: ['Oolong', 'Dry martini'] }),
  buildClient({ id: 'client-2', name: 'Lena', drinks: ['Oolong', 'Champagne'] }),
]);

it('detects a duplicate name whatever its case and spacing', () => {
  expect(isDuplicateName(CLIENTS, ' kenta  MORI')).toBe(true);
});

it('does not count a client as their own duplicate', () => {
  expect(isDuplicateName(CLIENTS, 'Kenta Mori', 'client-1')).toBe(false);
});

it('suggests the most common drink first', () => {
  expect(listDrinkSuggestions(CLIENTS, '', [])).toEqual(['Oolong', 'Champagne', 'Dry martini']);
});

it('suggests only unchosen drinks that contain the draft', () => {
  expect(listDrinkSuggestions(CLIENTS, 'G', ['oolong'])).toEqual(['Champagne']);
});
