import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PASSCODE } from '@/dev/development-values';

import { buildAppointment, buildClient } from '../support/builders';
import { createOnboardedServices, enterPasscode, openApp, renderApp } from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

describe('a sheet', () => {
  it('closes on Android Back and leaves the sheet below it open', async () => {
    const { backButton } = await renderApp();
    await pressControls('Add appointment', /^Start/);
    await act(async () => backButton.press());
    expect(screen.getByRole('heading', { name: 'New appointment' })).toBeVisible();
  });

  it('asks before it discards a change', async () => {
    await renderApp();
    await pressControl('Add appointment');
    await enterText('Note', 'Bring the blue dress');
    await pressControls('Close', 'Keep editing');
    expect(screen.getByDisplayValue('Bring the blue dress')).toBeVisible();
  });

  it('takes the focus of the screen reader, but not before it is mounted natively', async () => {
    const { screenReader } = await renderApp();
    fireEvent.press(screen.getByLabelText('Add appointment'));
    expect(screenReader.focusedViews).toHaveLength(0);
    await waitFor(() =>
      expect(screenReader.focusedViews.at(-1)).toMatchObject({ props: { children: 'New appointment' } }),
    );
  });

  it('returns the focus to the control that opened it', async () => {
    const { screenReader } = await renderApp();
    await pressControls('Add appointment', 'Close');
    await waitFor(() =>
      expect(screenReader.focusedViews.at(-1)).toMatchObject({
        props: { accessibilityLabel: 'Add appointment' },
      }),
    );
  });
});

describe('a double tap', () => {
  async function pressTwice(name: string): Promise<void> {
    const button = screen.getByRole('button', { name });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  it('saves once', async () => {
    await renderApp();
    await pressControl('Add appointment');
    await pressTwice('Save');
    expect(screen.getByText('1 appointment')).toBeVisible();
  });

  it('deletes once, so that Undo restores the record', async () => {
    await renderApp({ appointments: [buildAppointment()] });
    await pressControl(/^Shift, 20:00/);
    await pressTwice('Delete appointment');
    await pressControl('Undo');
    expect(screen.getByText('1 appointment')).toBeVisible();
  });
});

describe('a failed write', () => {
  async function failToSaveClient(): ReturnType<typeof renderApp> {
    const services = await renderApp();
    await pressControls('Clients', 'Add client');
    await enterText('Name', 'Aya');
    services.keyValueStorage.faults.failsWrites = true;
    await pressControl('Save');
    return services;
  }

  it('keeps the form and its input', async () => {
    await failToSaveClient();
    expect(screen.getByDisplayValue('Aya')).toBeVisible();
  });

  it('is announced', async () => {
    const { screenReader } = await failToSaveClient();
    expect(screenReader.announcements.at(-1)).toBe(
      'That could not be saved. Check your phone’s free space and try again.',
    );
  });
});

it('shows the records again after Retry on a failed read', async () => {
  const services = await createOnboardedServices({ clients: [buildClient()] });
  services.keyValueStorage.faults.failsReads = true;
  await openApp(services);
  services.keyValueStorage.clearFaults();
  await pressControls('Retry', 'Clients');
  expect(screen.getByText('Kenta Mori')).toBeVisible();
});

it('finishes a save that the lock interrupts', async () => {
  const services = await renderApp();
  await pressControl('Add appointment');
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    services.lifecycle.setState('background');
  });
  await act(async () => services.lifecycle.setState('active'));
  await enterPasscode(SAMPLE_PASSCODE);
  expect(await screen.findByText('1 appointment')).toBeVisible();
});
