import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSampleSnapshot } from '@/dev/datasets/sample-snapshot';
import { SAMPLE_PASSCODE } from '@/dev/development-values';
import type { FakeServices } from '@/dev/fakes/fake-services';
import { createSnapshot, type Snapshot } from '@/lib/domain/dataset';
import { SCHEMA_VERSION } from '@/lib/storage/migrations';

import { BACKUP_PASSWORD, buildBackupFile } from '../support/backups';
import { buildClient, buildClients } from '../support/builders';
import { createDeferred } from '../support/deferred';
import {
  createOnboardedServices,
  enterPasscode,
  leaveAndReturn,
  openApp,
  renderApp,
  reopenApp,
} from '../support/render-app';
import { launchStore } from '../support/test-store';
import { enterText, pressControl, pressControls } from '../support/user-actions';

/** The real key derivation takes seconds on a busy machine. */
const KEY_DERIVATION_WAIT = { timeout: 60_000, interval: 500 };
const THREE_CLIENTS = { clients: buildClients(3) };
const OTHER_CLIENT = { clients: [buildClient({ id: 'other', name: 'Mia' })] };

// The key derivation yields through timers, also while a test builds its backup outside the app.
beforeEach(() => jest.useRealTimers());

async function readStoredSnapshot(services: FakeServices): Promise<Snapshot> {
  return createSnapshot((await launchStore(services)).state.getState().dataset);
}

async function readClientNames(services: FakeServices): Promise<string[]> {
  return (await readStoredSnapshot(services)).clients.map(({ name }) => name).sort();
}

async function fillBackupForm(password: string, confirmation = password): Promise<void> {
  await pressControls('Settings', /^Backup, /);
  await enterText('Password', password);
  await enterText('Repeat password', confirmation);
}

async function chooseBackup(services: FakeServices, bytes: Uint8Array): Promise<void> {
  services.files.nextPickedFile = { name: 'backup.zip', bytes };
  await pressControls('Settings', 'Restore from backup', 'Choose file');
}

async function submitPassword(password = BACKUP_PASSWORD): Promise<void> {
  await enterText('Password', password);
  await pressControl('Open backup');
}

async function replaceAllData(): Promise<void> {
  await pressControl('Replace all data');
  await screen.findByText('Backup restored');
}

it('restores every record after an erase, and rejects a wrong password', async () => {
  const services = await renderApp(createSampleSnapshot('2027-02-05', 'USD'));
  await fillBackupForm('secret123');
  await pressControl('Create backup');
  await screen.findByText('Did you save the file?', {}, KEY_DERIVATION_WAIT);
  const originalSnapshot = await readStoredSnapshot(services);
  services.files.nextPickedFile = services.files.sharedFiles[0];

  await pressControls('Yes, it is saved', 'Erase all data');
  await enterText('Type ERASE to confirm', 'ERASE');
  await pressControls('Erase everything', 'Restore from a backup');
  await enterPasscode('5678');
  await pressControl('Continue');
  await enterPasscode('5678');
  await pressControls('Not now', 'Allow notifications', 'Choose file');
  expect(await readClientNames(services)).toEqual([]);

  await submitPassword('secret124');
  expect(await screen.findByText('Password incorrect', {}, KEY_DERIVATION_WAIT)).toBeVisible();
  await submitPassword('secret123');
  await screen.findByText('Backup of 5 Feb 2027, 09:00', {}, KEY_DERIVATION_WAIT);
  await replaceAllData();

  expect(await readStoredSnapshot(services)).toEqual(originalSnapshot);
});

describe('export', () => {
  it.each([
    ['secret1', 'secret1', 'Use at least 8 characters.'],
    ['secret123', 'secret124', 'The two passwords differ.'],
  ])('refuses the passwords %s and %s', async (password, confirmation, expectedMessage) => {
    await renderApp();
    await fillBackupForm(password, confirmation);

    await pressControl('Create backup');

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  it('shows progress, shares one file for a double submit, and records it only once confirmed', async () => {
    const services = await renderApp();
    await fillBackupForm(BACKUP_PASSWORD);
    const button = screen.getByRole('button', { name: 'Create backup' });
    const input = screen.getByLabelText('Repeat password');

    await act(async () => {
      fireEvent.press(button);
      fireEvent(input, 'submitEditing');
    });
    expect(screen.getByRole('progressbar', { name: 'Creating your backup' })).toBeVisible();
    await screen.findByText('Did you save the file?', {}, KEY_DERIVATION_WAIT);
    expect(services.files.sharedFiles.map(({ name }) => name)).toEqual(['mitsuba-2027-02-05.zip']);
    expect((await launchStore(services)).state.getState().dataset.device.lastBackupAt).toBeUndefined();

    await pressControl('Yes, it is saved');
    expect(await screen.findByRole('button', { name: 'Backup, Today' })).toBeVisible();
  });

  it('prompts after 30 days of changes until it is dismissed', async () => {
    const services = await renderApp({ device: { firstChangeAfterBackupAt: '2027-01-01T00:00:00.000Z' } });
    await pressControl('Settings');
    expect(screen.getByText('Time for a backup')).toBeVisible();

    await pressControl('Later');
    await reopenApp(services);
    await pressControl('Settings');

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

describe('import', () => {
  it('shows the counts, and changes nothing when cancelled', async () => {
    const services = await renderApp(THREE_CLIENTS);
    await chooseBackup(services, await buildBackupFile(OTHER_CLIENT));
    await submitPassword();

    expect(await screen.findByLabelText('Clients: 1 in the backup, 3 on this phone')).toBeVisible();
    await pressControl('Cancel');
    expect(await readClientNames(services)).toEqual(['Client 1', 'Client 2', 'Client 3']);
  });

  it('refuses a newer version with the correct password, and keeps the records', async () => {
    const services = await renderApp(THREE_CLIENTS);
    await chooseBackup(services, await buildBackupFile(OTHER_CLIENT, { schemaVersion: SCHEMA_VERSION + 1 }));
    await submitPassword();

    expect(await screen.findByText('Backup from newer version')).toBeVisible();
    expect(await readClientNames(services)).toEqual(['Client 1', 'Client 2', 'Client 3']);
  });

  it.each([
    ['This backup is damaged', async () => (await buildBackupFile(OTHER_CLIENT)).slice(0, 400)],
    ['This file is not a Mitsuba backup', async () => new TextEncoder().encode('name\nMia')],
    ['This file is too large', async () => new Uint8Array(50_000_001)],
  ])('says "%s" before it asks for a password', async (expectedMessage, createFile) => {
    const services = await renderApp(THREE_CLIENTS);

    await chooseBackup(services, await createFile());

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  it('continues after the app locks behind the file picker and during the review', async () => {
    const services = await renderApp(THREE_CLIENTS);
    const picker = createDeferred();
    const { pick } = services.files;
    services.files.pick = (maxByteCount) => picker.promise.then(() => pick(maxByteCount));
    await chooseBackup(services, await buildBackupFile(OTHER_CLIENT));

    await leaveAndReturn(services, 600_000);
    await act(async () => picker.resolve());
    await enterPasscode(SAMPLE_PASSCODE);
    await submitPassword();
    await screen.findByText('Replace all data');
    await leaveAndReturn(services, 600_000);
    await enterPasscode(SAMPLE_PASSCODE);
    await replaceAllData();

    expect(await readClientNames(services)).toEqual(['Mia']);
  });

  it('keeps the review and the records when the write fails, and succeeds on a retry', async () => {
    const services = await renderApp(THREE_CLIENTS);
    await chooseBackup(services, await buildBackupFile(OTHER_CLIENT));
    await submitPassword();
    services.keyValueStorage.faults.failsWrites = true;

    await pressControl('Replace all data');
    expect(await screen.findByText(/^That could not be saved/)).toBeOnTheScreen();
    expect(await readClientNames(services)).toHaveLength(3);

    services.keyValueStorage.clearFaults();
    await replaceAllData();
    expect(await readClientNames(services)).toEqual(['Mia']);
  });

  it('restores from the banner after a failed read', async () => {
    const services = await createOnboardedServices(THREE_CLIENTS);
    services.keyValueStorage.values.set('mitsuba/manifest', '{');
    services.files.nextPickedFile = { name: 'backup.zip', bytes: await buildBackupFile(OTHER_CLIENT) };
    await openApp(services);

    await pressControls('Restore from backup', 'Choose file');
    await submitPassword();
    await replaceAllData();
    await pressControl('Done');

    expect(screen.queryByText('Your data could not be read')).toBeNull();
    expect(await readClientNames(services)).toEqual(['Mia']);
  });
});
