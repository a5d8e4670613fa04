import { listVenues } from '@/lib/domain/venues';
import { buildEarningEntry, buildVenue, LIFETIME_ENTITLEMENT } from '@/tests/support/builders';
import { createTestStore } from '@/tests/support/test-store';

import { deleteVenue, saveVenue, setVenueArchived } from './venue-actions';

const ASTER = { name: 'Bar Aster', colour: 'blue' } as const;

it('keeps the pay settings of a renamed venue', async () => {
  const { store } = await createTestStore({ venues: [buildVenue({ salesAreOwnIncome: true })] });
  await saveVenue(store, 'venue-1', ASTER);
  expect(listVenues(store.state.getState().dataset)).toEqual([
    { id: 'venue-1', name: 'Bar Aster', colour: 'blue', archived: false, salesAreOwnIncome: true },
  ]);
});

it('refuses a second active venue on the free tier', async () => {
  const { store } = await createTestStore({ venues: [buildVenue()] });
  expect(await saveVenue(store, 'venue-2', ASTER)).toEqual({ ok: false, reason: 'venueLimit' });
});

it('creates a second active venue with Premium', async () => {
  const { store } = await createTestStore({
    venues: [buildVenue()],
    device: { entitlement: LIFETIME_ENTITLEMENT },
  });
  await saveVenue(store, 'venue-2', ASTER);
  expect(listVenues(store.state.getState().dataset)).toHaveLength(2);
});

it('refuses to unarchive past the free limit', async () => {
  const { store } = await createTestStore({
    venues: [buildVenue(), buildVenue({ id: 'venue-2', archived: true })],
  });
  expect(await setVenueArchived(store, 'venue-2', false)).toEqual({ ok: false, reason: 'venueLimit' });
});

it('deletes a venue that has no records', async () => {
  const { store } = await createTestStore({ venues: [buildVenue()] });
  await deleteVenue(store, 'venue-1');
  expect(listVenues(store.state.getState().dataset)).toEqual([]);
});

it('archives a deleted venue that has records', async () => {
  const { store } = await createTestStore({
    venues: [buildVenue()],
    earnings: [buildEarningEntry({ venueId: 'venue-1' })],
  });
  await deleteVenue(store, 'venue-1');
  expect(listVenues(store.state.getState().dataset)).toMatchObject([{ name: 'Club Lumen', archived: true }]);
});
