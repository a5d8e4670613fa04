/** @timeZone America/Los_Angeles */
import { logTipAt } from './support/entry-dates';

it('dates an evening tip on 31 January while UTC is already in February', async () => {
  expect(await logTipAt('2027-01-31T20:00:00-08:00')).toEqual({
    date: '2027-01-31',
    csvRow: expect.stringContaining('2027-01-31,tip,40.00'),
  });
});
