import { screen } from '@testing-library/react-native';

import {
  buildEarningEntry,
  buildVenue,
  type DatasetOverrides,
  LIFETIME_ENTITLEMENT,
} from '../support/builders';
import { renderApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const PAYWALL_TITLE = 'Work at more than one venue';
const ARCHIVED_VENUE = buildVenue({ id: 'venue-2', name: 'Bar Aster', archived: true });

async function openVenues(overrides?: DatasetOverrides): ReturnType<typeof renderApp> {
  const services = await renderApp(overrides);
  await pressControls('Settings', /^Venues/);
  return services;
}

it('adds a venue with the chosen colour', async () => {
  await openVenues();
  await pressControl('Add venue');
  await enterText('Name', 'Club Lumen');
  await pressControls('Violet', 'Save', 'Club Lumen', 'Edit venue');
  expect(screen.getByRole('radio', { name: 'Violet' })).toBeChecked();
});

it('asks for a name', async () => {
  await openVenues();
  await pressControls('Add venue', 'Save');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

it('keeps the form and its input when the write fails', async () => {
  const services = await openVenues();
  await pressControl('Add venue');
  await enterText('Name', 'Club Lumen');
  services.keyValueStorage.faults.failsWrites = true;
  await pressControl('Save');
  expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Club Lumen')).toBeOnTheScreen();
});

it('opens the paywall when a free user adds a second venue (acceptance check 5)', async () => {
  await openVenues({ venues: [buildVenue()] });
  await pressControl('Add venue');
  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('opens the paywall when a free user unarchives a second venue', async () => {
  await openVenues({ venues: [buildVenue(), ARCHIVED_VENUE] });
  await pressControls('Bar Aster', 'Unarchive');
  expect(await screen.findByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('unarchives a second venue with Premium', async () => {
  await openVenues({ venues: [buildVenue(), ARCHIVED_VENUE], device: { entitlement: LIFETIME_ENTITLEMENT } });
  await pressControls('Bar Aster', 'Unarchive');
  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('deletes a venue without records, and restores it on Undo', async () => {
  await openVenues({ venues: [buildVenue()] });
  await pressControls('Club Lumen', 'Delete');
  expect(screen.queryByText('Club Lumen')).toBeNull();
  await pressControl('Undo');
  expect(await screen.findByText('Club Lumen')).toBeOnTheScreen();
});

it('archives a deleted venue that has records', async () => {
  await openVenues({ venues: [buildVenue()], earnings: [buildEarningEntry({ venueId: 'venue-1' })] });
  await pressControls('Club Lumen', 'Delete', 'Archive');
  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
  expect(screen.getByText('Club Lumen')).toBeOnTheScreen();
});

it('keeps the earlier hourly rate after a pay rise', async () => {
  await openVenues({
    venues: [buildVenue({ hourlyRates: [{ effectiveDate: '2027-01-01', amount: '10.00' }] })],
  });
  await pressControls(/^Club Lumen/, 'Add hourly rate');
  await enterText('Hourly rate', '12.5');
  await pressControl('Save');
  expect(await screen.findByRole('button', { name: '$12.50 an hour, From 5 Feb 2027' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '$10 an hour, From 1 Jan 2027' })).toBeOnTheScreen();
});

it('refuses a second hourly rate on one date', async () => {
  await openVenues({
    venues: [buildVenue({ hourlyRates: [{ effectiveDate: '2027-02-05', amount: '10.00' }] })],
  });
  await pressControls(/^Club Lumen/, 'Add hourly rate');
  await enterText('Hourly rate', '12');
  await pressControl('Save');
  expect(await screen.findByText(/^Another rate starts on this date/)).toBeOnTheScreen();
});

it('previews and saves a closing day', async () => {
  await openVenues({ venues: [buildVenue()] });
  await pressControls('Club Lumen', /^Pay period/, 'Day 15');
  expect(screen.getByText('Current period: 16 Jan – 15 Feb')).toBeOnTheScreen();
  await pressControl('Save');
  expect(await screen.findByText('Monthly, closing on day 15')).toBeOnTheScreen();
});
