import { createVisitFormSchema, toVisitFormValues } from './visit-form';

const schema = createVisitFormSchema('2027-02-05', ',');
const VISIT = { at: '2027-02-05T23:30', venueId: 'venue-1', spent: '23.50' };

it('gives back an unedited visit', () => {
  expect(schema.parse(toVisitFormValues(VISIT, ','))).toEqual(VISIT);
});

it.each([
  ['date', '2027-02-06'],
  ['spent', '1,2,3'],
  ['spent', '-5'],
])('reports an issue at %s for "%s"', (field, text) => {
  const result = schema.safeParse({ ...toVisitFormValues(VISIT, ','), [field]: text });
  expect(result.error?.issues.map(({ path }) => path)).toEqual([[field]]);
});
