import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/fakes/fake-services';
import { listRecords } from '@/lib/domain/collection';
import type { Client } from '@/lib/domain/records';

import { readFixture } from '../support/backups';
import { buildClient, buildClients, type DatasetOverrides, LIFETIME_ENTITLEMENT } from '../support/builders';
import { renderApp } from '../support/render-app';
import { launchStore } from '../support/test-store';
import { pressControl, pressControls } from '../support/user-actions';

async function readStoredClients(services: FakeServices): Promise<Client[]> {
  return listRecords((await launchStore(services)).state.getState().dataset.clients);
}

async function renderPreview(
  content: string | Uint8Array,
  overrides?: DatasetOverrides,
): Promise<FakeServices> {
  const services = await renderApp(overrides);
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  services.files.nextPickedFile = { name: 'regulars.csv', bytes };
  await pressControls('Settings', 'Import clients', 'Choose file');
  return services;
}

describe('export', () => {
  it('unlocks with a monthly purchase, warns, and shares the file', async () => {
    const services = await renderApp({ clients: [buildClient()] });

    await pressControls('Settings', 'CSV export, Premium', /^Monthly/, 'Start free trial', 'CSV export');
    expect(screen.getByText('These files are not encrypted')).toBeVisible();
    await pressControl('Export Clients, 1 row');

    await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
    expect(new TextDecoder().decode(services.files.sharedFiles[0].bytes)).toContain('client-1,Kenta Mori,');
  });

  it('says so when the file cannot be written', async () => {
    const services = await renderApp({ device: { entitlement: LIFETIME_ENTITLEMENT } });
    services.files.share = () => Promise.reject(new Error('No space left on device'));

    await pressControls('Settings', 'CSV export', 'Export Earnings, 0 rows');

    expect(await screen.findByText(/^The file could not be made/)).toBeOnTheScreen();
  });
});

describe('client import', () => {
  it('previews new, duplicate and invalid rows before it writes', async () => {
    const services = await renderPreview('name,birthday\nMia,\nKenta Mori,\nNoah,30 Feb', {
      clients: [buildClient()],
    });
    expect(await screen.findByText('Mia')).toBeOnTheScreen();

    await pressControl('Duplicate 1');
    expect(screen.getByText('Kenta Mori')).toBeOnTheScreen();
    await pressControl('Invalid 1');
    expect(screen.getByText('Row 4 · Noah')).toBeOnTheScreen();
    expect(screen.getByText('“30 Feb” is not a date. Write it like 24 Mar 1990.')).toBeOnTheScreen();
    expect(await readStoredClients(services)).toHaveLength(1);
  });

  it('imports once for a double tap, and undoes the whole import', async () => {
    const services = await renderPreview(readFixture('clients.csv'));
    const button = await screen.findByRole('button', { name: 'Import 4 clients' });

    await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
    await screen.findByText('4 clients imported');
    expect(await readStoredClients(services)).toHaveLength(4);

    await pressControl('Undo');
    expect(await readStoredClients(services)).toEqual([]);
  });

  it('states the free limit, and imports only the rows that fit', async () => {
    const services = await renderPreview('name\nMia\nNoah\nLiam', { clients: buildClients(8) });
    expect(await screen.findByText(/^Only the first 2 new clients will be added/)).toBeOnTheScreen();

    await pressControl('Import 2 clients');
    await screen.findByText('2 clients imported');

    const names = (await readStoredClients(services)).map(({ name }) => name);
    expect(names.filter((name) => !name.startsWith('Client')).sort()).toEqual(['Mia', 'Noah']);
  });

  it('offers every row after a purchase from the preview', async () => {
    await renderPreview('name\nMia\nNoah', { clients: buildClients(10) });
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();

    await pressControls('See Premium', 'Start free trial');

    expect(await screen.findByRole('button', { name: 'Import 2 clients' })).toBeVisible();
  });

  it("reads an ambiguous date in the phone's order, and in another on request", async () => {
    await renderPreview('name,birthday\nMia,03/04/1990');
    expect(await screen.findByRole('radio', { name: 'Day/month' })).toBeChecked();
    expect(screen.getByText('3 Apr 1990')).toBeOnTheScreen();

    await pressControl('Month/day');

    expect(screen.getByText('4 Mar 1990')).toBeOnTheScreen();
  });

  it('says that a file is not UTF-8, and reads it as Shift_JIS on request', async () => {
    await renderPreview(Uint8Array.of(0x96, 0xbc, 0x91, 0x4f, 0x0d, 0x0a, 0x90, 0x58));
    expect(await screen.findByText('This file is not UTF-8 text')).toBeOnTheScreen();

    await pressControl('Shift_JIS');

    expect(await screen.findByText('森')).toBeOnTheScreen();
  });

  it.each([
    ['No name column was found', 'email\nmia@example.com'],
    ['This file has too many rows', `name\n${'Mia\n'.repeat(10_001)}`],
    ['This file is too large', new Uint8Array(10_000_001)],
  ])('says "%s"', async (expectedMessage, content) => {
    await renderPreview(content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('masks the file name and every row in discreet mode', async () => {
    await renderPreview('name,birthday,notes\nMia,1985-03-04,Likes jazz\nNoah,springtime', {
      settings: { discreet: true },
    });
    const privatePattern = /regulars|Mia|1985|jazz|Noah|springtime/;
    expect(await screen.findByText('M•••')).toBeOnTheScreen();
    expect(screen.queryByText(privatePattern)).toBeNull();

    await pressControl('Invalid 1');

    expect(screen.getByText('Row 3 · N•••')).toBeOnTheScreen();
    expect(screen.queryByText(privatePattern)).toBeNull();
  });
});
