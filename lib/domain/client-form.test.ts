import { buildClient } from '@/tests/support/builders';

import { type ClientFormValues, createClientFormSchema, toClientFormValues } from './client-form';

const schema = createClientFormSchema('2027-02-05');

function parseForm(values: Partial<ClientFormValues>): ReturnType<typeof schema.safeParse> {
  return schema.safeParse({ ...toClientFormValues(buildClient()), ...values });
}

function listIssues(values: Partial<ClientFormValues>): string[] | undefined {
  return parseForm(values).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

it('gives back an unedited profile', () => {
  const profile = {
    name: '森 健太',
    phoneticName: 'もり けんた',
    phoneNumber: '090-0000-0142',
    warningNote: 'Shellfish allergy',
    birthday: { month: 2, day: 29 },
    drinks: ['Oolong'],
    topics: ['Golf'],
  };
  expect(schema.parse(toClientFormValues(buildClient(profile)))).toEqual(profile);
});

it('trims the name and omits blank optional fields', () => {
  expect(parseForm({ name: ' Lena ', phoneticName: ' ' }).data).toEqual({
    name: 'Lena',
    drinks: [],
    topics: [],
  });
});

it.each([
  ['a blank name', ' 　', ['name: validation.nameRequired']],
  ['a name of 61 characters', 'a'.repeat(61), ['name: validation.tooLong:60']],
  ['a name of 60 supplementary characters', '𠮷'.repeat(60), undefined],
])('validates %s', (_description, name, expected) => {
  expect(listIssues({ name })).toEqual(expected);
});

it.each([
  ['2', '30', '', 'validation.impossibleDate'],
  ['13', '1', '', 'validation.impossibleDate'],
  ['2', '29', '1991', 'validation.impossibleDate'],
  ['1e0', '1', '', 'validation.impossibleDate'],
  ['2', '', '', 'clients.validation.birthdayIncomplete'],
  ['', '', '1990', 'clients.validation.birthdayIncomplete'],
  ['2', '8', '90', 'clients.validation.birthYear'],
  ['2', '6', '2027', 'clients.validation.birthdayInFuture'],
])('refuses the birthday month "%s", day "%s", year "%s"', (month, day, year, expected) => {
  expect(listIssues({ birthday: { month, day, year } })).toEqual([`birthday: ${expected}`]);
});

it('accepts full-width digits in a birthday', () => {
  const birthday = { month: '２', day: '０８', year: '１９９０' };
  expect(parseForm({ birthday }).data?.birthday).toEqual({ month: 2, day: 8, year: 1990 });
});

it.each([
  ['adds a typed drink', ' Dry martini ', ['Oolong', 'Dry martini']],
  ['does not repeat a drink', 'OOLONG', ['Oolong']],
])('%s on save', (_description, draft, expected) => {
  expect(parseForm({ drinks: { items: ['Oolong'], draft } }).data?.drinks).toEqual(expected);
});

it('drops a topic that was emptied', () => {
  expect(parseForm({ topics: { items: [' ', 'Golf'], draft: '' } }).data?.topics).toEqual(['Golf']);
});

it('refuses a topic that is too long', () => {
  expect(listIssues({ topics: { items: [], draft: 'a'.repeat(201) } })).toEqual([
    'topics: validation.tooLong:200',
  ]);
});

it('refuses a topic past the count limit', () => {
  const items = Array.from({ length: 100 }, (_, index) => `Topic ${index}`);
  expect(listIssues({ topics: { items, draft: 'Golf' } })).toEqual(['topics: validation.tooMany:100']);
});
