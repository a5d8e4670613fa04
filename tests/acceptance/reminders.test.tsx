import { act, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_PASSCODE } from '@/dev/development-values';
import type { FakeServices } from '@/dev/fakes/fake-services';
import { toInstant } from '@/lib/domain/dates';
import type { NotificationItem } from '@/lib/services/notifier';

import { buildAppointment, buildClient, type DatasetOverrides } from '../support/builders';
import {
  createOnboardedServices,
  enterPasscode,
  leaveAndReturn,
  openApp,
  renderApp,
} from '../support/render-app';
import { enterText, pressControl, pressControls } from '../support/user-actions';

const DOHAN_ID = 'appointment/2027-02-05/appointment-1';
const BIRTHDAY_ID = 'birthday/2027-02-05/client-1';
const RECORDS: DatasetOverrides = {
  clients: [buildClient({ birthday: { month: 2, day: 8 } })],
  appointments: [
    buildAppointment({ type: 'dohan', clientId: 'client-1', reminderMinutes: 15, note: 'Corner table' }),
  ],
};

function expectPending({ notifier }: FakeServices, expected: Partial<NotificationItem>): Promise<void> {
  return waitFor(() =>
    expect([...notifier.pending.values()]).toContainEqual(expect.objectContaining(expected)),
  );
}

describe('notifications', () => {
  it('reveals nothing in generic style (acceptance check 8)', async () => {
    const services = await renderApp({ clients: [buildClient()] });
    await pressControls(
      'Add appointment',
      'Client, None',
      /^Kenta Mori/,
      'Reminder, None',
      '15 min before',
      'Save',
    );
    await expectPending(services, {
      fireAt: toInstant('2027-02-05T19:45'),
      title: 'Reminder',
      body: 'You have an upcoming item.',
    });
  });

  it('shows a badge and reminds at 10:00 three days before a birthday (acceptance check 9)', async () => {
    const services = await renderApp();
    await pressControls('Clients', 'Add client');
    await enterText('Name', 'Lena Ortiz');
    await enterText('Birth month', '2');
    await enterText('Birth day', '8');
    await pressControl('Save');
    expect(await screen.findByText('in 3 days')).toBeOnTheScreen();
    await expectPending(services, { fireAt: toInstant('2027-02-05T10:00') });
  });

  it('gives the type, time and client in detailed style', async () => {
    const services = await renderApp(RECORDS);
    await pressControls('Settings', 'Notification text, Generic', 'Detailed');
    await expectPending(services, { id: DOHAN_ID, title: 'Dohan · Kenta Mori', body: 'Starts at 20:00' });
    await expectPending(services, { id: BIRTHDAY_ID, title: 'Kenta Mori', body: 'Birthday on 8 Feb' });
  });

  it('rewrites detailed text when discreet mode turns on', async () => {
    const services = await renderApp({ ...RECORDS, settings: { notificationStyle: 'detailed' } });
    await expectPending(services, { title: 'Dohan · Kenta Mori' });
    await pressControl('Discreet mode');
    await expectPending(services, { id: DOHAN_ID, title: 'Dohan · K•••' });
    await expectPending(services, { id: BIRTHDAY_ID, title: 'K•••', body: 'Birthday coming up' });
  });

  it('opens the appointment when tapped', async () => {
    const services = await renderApp(RECORDS);
    await act(async () => services.notifier.tap(DOHAN_ID));
    expect(await screen.findByDisplayValue('Corner table')).toBeOnTheScreen();
  });

  it('opens the client only after unlock when tapped', async () => {
    const services = await renderApp(RECORDS);
    await leaveAndReturn(services, 1000);
    await act(async () => services.notifier.tap(BIRTHDAY_ID));
    expect(screen.queryByText('Log contact', { includeHiddenElements: true })).toBeNull();
    await enterPasscode(SAMPLE_PASSCODE);
    expect(await screen.findByRole('button', { name: 'Log contact' })).toBeOnTheScreen();
  });

  it('opens the reminder list when the tapped record has been deleted', async () => {
    const services = await renderApp();
    await act(async () => services.notifier.tap(BIRTHDAY_ID));
    expect(await screen.findByText('No reminders')).toBeOnTheScreen();
  });
});

describe('Reminders screen', () => {
  it('lists a reminder that has passed today', async () => {
    await renderApp(RECORDS, '2027-02-05T15:00');
    await pressControl(/^Reminders/);
    expect(
      screen.getByRole('button', { name: '10:00, Earlier, Kenta Mori, Birthday on 8 Feb' }),
    ).toBeOnTheScreen();
  });

  it("lists reminders and links to the phone's settings when permission is denied", async () => {
    const services = await createOnboardedServices(RECORDS);
    services.notifier.permission = 'denied';
    await openApp(services);
    await pressControls(/^Reminders/, 'Open phone settings');
    expect(screen.getByText('Dohan · Kenta Mori')).toBeOnTheScreen();
    expect(services.links.openedUrls).toEqual(['app-settings:']);
  });

  it('schedules reminders as soon as permission is given', async () => {
    const services = await createOnboardedServices(RECORDS);
    services.notifier.permission = 'undetermined';
    await openApp(services);
    await pressControls(/^Reminders/, 'Allow notifications');
    await expectPending(services, { id: DOHAN_ID });
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });
});

describe('settings', () => {
  it('moves the birthday reminder with the lead time and the reminder time', async () => {
    const services = await renderApp(RECORDS);
    await pressControls('Settings', 'Birthdays, 3 days before', '1 day', 'Save');
    await pressControls('Reminder time, 10:00', 'Hour 18', 'Done');
    await expectPending(services, { fireAt: toInstant('2027-02-07T18:00') });
  });

  it('moves the no-contact reminder with the threshold', async () => {
    const services = await renderApp(RECORDS);
    await pressControls('Settings', 'No contact, After 30 days');
    await enterText('Days without contact', '10');
    await pressControl('Save');
    await expectPending(services, { fireAt: toInstant('2027-02-11T10:00') });
  });

  it('refuses a threshold outside its range', async () => {
    await renderApp();
    await pressControls('Settings', 'No contact, After 30 days');
    await enterText('Days without contact', '6');
    await pressControl('Save');
    expect(await screen.findByText('Enter a whole number from 7 to 365.')).toBeOnTheScreen();
  });
});
