import { buildDataset, buildVenue } from '@/tests/support/builders';

import { getDefaultVenueId, listVenues, suggestVenueColour } from './venues';

const LUMEN = buildVenue({ id: 'lumen', name: 'Club Lumen', colour: 'green' });
const ASTER = buildVenue({ id: 'aster', name: 'Bar Aster', colour: 'blue' });
const ARCHIVED = buildVenue({ id: 'annex', name: 'Annex', colour: 'teal', archived: true });

it('lists active venues by name before archived ones', () => {
  const venues = listVenues(buildDataset({ venues: [ARCHIVED, LUMEN, ASTER] }));
  expect(venues.map((venue) => venue.id)).toEqual(['aster', 'lumen', 'annex']);
});

it('defaults to the only active venue', () => {
  expect(getDefaultVenueId(buildDataset({ venues: [ARCHIVED, LUMEN] }))).toBe('lumen');
});

it('has no default venue when two are active', () => {
  expect(getDefaultVenueId(buildDataset({ venues: [ASTER, LUMEN] }))).toBeUndefined();
});

it('suggests a colour that no venue has', () => {
  expect(suggestVenueColour(buildDataset({ venues: [ASTER, LUMEN] }))).toBe('pink');
});
