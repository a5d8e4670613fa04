import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../support/render-app';
import { pressControl, pressControls } from '../support/user-actions';

const NOW = '2027-02-05T09:00';

it('gives the selected tab a role that the platform speaks', async () => {
  await renderApp();

  const expectedRole = Platform.OS === 'ios' ? 'button' : 'tab';
  expect(screen.getByRole(expectedRole, { name: 'Calendar' })).toBeSelected();
});

it('closes a sheet on the escape gesture, from a view that is not flattened', async () => {
  await renderApp();
  await pressControl('Add appointment');
  const sheet = screen.getByLabelText('New appointment');
  expect(sheet).toHaveProp('collapsable', false);

  await act(async () => fireEvent(sheet, 'accessibilityEscape'));

  expect(screen.queryByLabelText('New appointment')).toBeNull();
});

it('speaks the month after each step, and not when the calendar appears', async () => {
  const { screenReader } = await renderApp({}, NOW);

  await pressControls('Next month', 'Previous month');

  expect(screenReader.announcements.filter((message) => message.endsWith('2027'))).toEqual([
    'March 2027',
    'February 2027',
  ]);
});

it('speaks the time that the time picker changes to', async () => {
  const { screenReader } = await renderApp({}, NOW);

  await pressControls('Add appointment', /^Start/, 'Hour 22', 'Minute 30', 'One minute later');

  expect(screenReader.announcements.at(-1)).toBe('22:31');
});
