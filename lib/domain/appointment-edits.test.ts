import { buildDataset } from '@/tests/support/builders';
import { buildDraft, buildSeries } from '@/tests/support/calendar-builders';

import { changesPastOccurrences } from './appointment-edits';
import { createOccurrence } from './occurrences';

describe('a Monday series whose past occurrences were all completed', () => {
  const series = buildSeries({ exceptions: ['2027-02-01', '2027-02-08'] });
  const occurrence = createOccurrence(series.appointments[0], '2027-02-15');

  it.each([
    ['adding Fridays changes the past', buildDraft({ date: '2027-02-15', weekdays: [1, 5] }), true],
    ['a new time does not', buildDraft({ date: '2027-02-15', weekdays: [1], startTime: '19:00' }), false],
    ['deleting it does not', undefined, false],
  ])('%s', (_description, draft, expected) => {
    expect(changesPastOccurrences(buildDataset(series), occurrence, '2027-02-10', draft)).toBe(expected);
  });
});
