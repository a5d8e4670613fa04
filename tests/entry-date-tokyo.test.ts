/** @timeZone Asia/Tokyo */
import { logTipAt } from './support/entry-dates';

it('dates a morning tip on 1 February while UTC is still in January', async () => {
  expect(await logTipAt('2027-02-01T08:30:00+09:00')).toEqual({
    date: '2027-02-01',
    csvRow: expect.stringContaining('2027-02-01,tip,40.00'),
  });
});
