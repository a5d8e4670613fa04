import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { pressControl } from '../support/user-actions';

it.each(['Clients', 'Earnings', 'Settings'])('opens the %s tab', async (name) => {
  await renderApp();
  await pressControl(name);
  expect(screen.getByRole('heading', { name })).toBeVisible();
});
