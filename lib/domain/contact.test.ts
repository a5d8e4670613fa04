import { buildClient } from '@/tests/support/builders';

import { countDaysSinceContact, isContactOverdue, markContacted } from './contact';

it('counts local calendar days since the last contact', () => {
  const lateOnFebruary4 = '2027-02-05T04:30:00.000Z';
  expect(countDaysSinceContact(buildClient({ lastContactAt: lateOnFebruary4 }), '2027-02-05')).toBe(1);
});

it('counts from creation for a client who was never contacted', () => {
  expect(countDaysSinceContact(buildClient(), '2027-02-05')).toBe(4);
});

it('counts 0 days after the clock moved backwards', () => {
  expect(countDaysSinceContact(buildClient(), '2027-01-20')).toBe(0);
});

it.each([
  ['2027-03-02', false],
  ['2027-03-03', true],
])('with a 30-day threshold from 1 February, contact is overdue on %s: %s', (today, expected) => {
  expect(isContactOverdue(buildClient(), today, 30)).toBe(expected);
});

it('records a contact and clears the pending reminder time', () => {
  const client = buildClient({ nextNoContactReminderAt: '2027-03-03T10:00' });
  expect(markContacted(client, new Date('2027-02-05T14:00:00Z'))).toEqual(
    buildClient({ lastContactAt: '2027-02-05T14:00:00.000Z' }),
  );
});
