import { act, screen } from '@testing-library/react-native';

import { SAMPLE_PASSCODE } from '@/dev/development-values';

import { enterPasscode, leaveAndReturn, renderApp } from '../support/render-app';
import { pressControl } from '../support/user-actions';

it('closes the open sheet', async () => {
  const services = await renderApp();
  await pressControl('Add appointment');

  await act(async () => void services.backButton.press());

  expect(screen.queryByLabelText('New appointment')).toBeNull();
});

it('does not reach a sheet that opened beneath the lock', async () => {
  const services = await renderApp();
  await leaveAndReturn(services, 1000);
  // Stands for work that ends after the app has locked, since a hidden control takes no press.
  await act(async () => screen.UNSAFE_getByProps({ label: 'Add appointment' }).props.onPress());

  await act(async () => void services.backButton.press());
  await enterPasscode(SAMPLE_PASSCODE);

  expect(await screen.findByLabelText('New appointment')).toBeVisible();
});
