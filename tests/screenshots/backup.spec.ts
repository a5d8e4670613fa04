import { readFileSync } from 'node:fs';

import { chooseFile } from '../support/preview-files';
import { enterText, findControl, openPreview, pressControls } from '../support/preview-page';
import { unlockPreview } from '../support/unlock-preview';
import { defineScenario } from './define-scenario';

const BACKUP_FILE = { name: 'mitsuba-2027-02-05.zip', buffer: readFileSync('tests/fixtures/backup-v1.zip') };
const CLIENT_LINES = [
  'Name,Birthday,Phone,Drinks,Email,Notes',
  'Aoi Kimura,03/04/1990,090-5550-0111,Highball; Plum wine,,Prefers the corner table',
  'Maximiliana Alexandra Featherstonehaugh-Cholmondeley the Third,,,,,',
  'Maximiliana Alexandra Featherstonehaugh-Cholmondeley,7/24,,Champagne,,',
  '佐々木 蓮,1988年11月2日,,焼酎,,',
  'Noor Haddad,25 Dec,,,,',
  'Theo Marsh,,,Negroni,,',
  'Kenta Mori,,,,,',
  'Lena Ortiz,30 Feb,,,,',
  ',1991-01-01,,,,',
];

defineScenario('backup export', async ({ page, parameters, t, capture }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'), new RegExp(`^${t('backup.title')}, `));
  await capture('backup-form');
  await enterText(page, t('backup.password'), 'short');
  await pressControls(page, t('backup.create'));
  await capture('backup-form-errors');

  await enterText(page, t('backup.password'), 'secret123');
  await enterText(page, t('backup.confirmation'), 'secret123');
  // The key derivation yields through `scheduler.yield`. Holding that keeps the progress on screen.
  const resumption = await page.evaluateHandle(() => {
    let resume = (): void => undefined;
    const pause = new Promise<void>((resolve) => (resume = resolve));
    Object.assign(window, { scheduler: { yield: () => pause } });
    return { resume };
  });
  await pressControls(page, t('backup.create'));
  await capture('backup-progress');
  await resumption.evaluate(({ resume }) => resume());
  await findControl(page, t('backup.saved.confirm')).waitFor();
  await capture('backup-saved-question');
});

defineScenario('backup import', async ({ page, parameters, t, capture }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'));
  await findControl(page, t('csv.import.title')).scrollIntoViewIfNeeded();
  await capture('backup-settings');
  await pressControls(page, t('backup.restore.title'));
  await capture('backup-import-start');
  await chooseFile(page, t('backup.chooseFile'), {
    ...BACKUP_FILE,
    buffer: BACKUP_FILE.buffer.subarray(0, 900),
  });
  await capture('backup-import-damaged');

  await chooseFile(page, t('backup.chooseFile'), BACKUP_FILE);
  await enterText(page, t('backup.password'), 'secret124');
  await pressControls(page, t('backup.restore.open'));
  await page.getByText(t('backup.validation.passwordIncorrect')).waitFor();
  await capture('backup-import-wrong-password');

  await enterText(page, t('backup.password'), 'secret123');
  await pressControls(page, t('backup.restore.open'));
  await findControl(page, t('backup.restore.replace')).waitFor();
  await capture('backup-import-review');
  await pressControls(page, t('backup.restore.replace'));
  await capture('backup-import-done');
});

defineScenario('backup prompt', async ({ page, parameters, t, capture }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'), t('csv.import.title'));
  await chooseFile(page, t('backup.chooseFile'), {
    name: 'one.csv',
    buffer: Buffer.from('Name\nAoi Kimura'),
  });
  await pressControls(page, t('csv.import.submit', { count: 1 }));
  await findControl(page, t('common.undo')).waitFor();

  await page.goto(`/?${new URLSearchParams({ ...parameters, now: '2027-03-10T09:00' })}`);
  await unlockPreview(page);
  await pressControls(page, t('tabs.Settings'));
  await findControl(page, t('backup.prompt.action')).waitFor();
  await capture('backup-prompt');
});

defineScenario('csv export', async ({ page, parameters, t, capture }) => {
  await openPreview(page, { ...parameters, premium: '1' });
  await pressControls(page, t('tabs.Settings'), t('csv.export.title'));
  await capture('csv-export');
});

defineScenario('csv import', async ({ page, parameters, t, capture }) => {
  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Settings'), t('csv.import.title'));
  await capture('csv-import-start');
  await chooseFile(page, t('backup.chooseFile'), { name: '顧客リスト.csv', buffer: Buffer.of(0x90, 0x58) });
  await capture('csv-import-encoding');

  await chooseFile(page, t('backup.changeFileLabel'), {
    name: 'regulars.csv',
    buffer: Buffer.from(CLIENT_LINES.join('\n')),
  });
  await capture('csv-import-preview');
  await page.getByText('Theo Marsh').scrollIntoViewIfNeeded();
  await capture('csv-import-over-limit');
  await pressControls(page, t('csv.import.groups.invalid', { count: 3 }));
  await page.mouse.wheel(0, 1000);
  await capture('csv-import-invalid');
  await pressControls(page, t('discreet.toggle'));
  await capture('csv-import-discreet');
});
