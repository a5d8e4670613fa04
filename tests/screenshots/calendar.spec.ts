import { enterText, findControl, openPreview, pressControls } from '../support/preview-page';
import { defineScenario } from './define-scenario';

function startsWith(text: string): RegExp {
  return new RegExp(`^${text}`);
}

defineScenario('calendar', async ({ page, parameters, capture, t, formatFullDate }) => {
  await openPreview(page, parameters);
  await capture('calendar');
  await pressControls(page, startsWith(formatFullDate('2027-02-04')));
  await capture('calendar-past-day');
  await pressControls(page, t('calendar.goToToday'), t('discreet.toggle'));
  await capture('calendar-discreet');
  await openPreview(page, { ...parameters, dataset: 'empty' });
  await capture('calendar-empty');
  await openPreview(page, { ...parameters, dataset: 'large', now: '2027-02-05T21:00' });
  await capture('calendar-large');
});

defineScenario('appointment editor', async ({ page, parameters, capture, t, formatFullDate }) => {
  await openPreview(page, parameters);
  await pressControls(page, startsWith(formatFullDate('2027-02-10')), t('calendar.add'));
  await capture('appointment-new');
  await pressControls(page, startsWith(t('calendar.editor.start')));
  await capture('appointment-time-picker');
  await pressControls(page, t('common.done'), t('calendar.editor.allTypes'));
  await capture('appointment-all-types');
  await pressControls(
    page,
    t('calendar.types.shift'),
    startsWith(t('calendar.repeat.label')),
    t('calendar.repeat.weekly'),
  );
  await pressControls(
    page,
    startsWith(t('calendar.repeat.endDate')),
    startsWith(formatFullDate('2027-02-02')),
  );
  await capture('appointment-repeat-error');

  await openPreview(page, parameters);
  await pressControls(page, t('calendar.add'));
  await capture('appointment-overlap');
  await pressControls(page, t('common.close'), /^Kenta Mori/);
  await capture('appointment-client');
  await pressControls(page, t('discreet.toggle'));
  await capture('appointment-discreet');
  await pressControls(
    page,
    t('discreet.toggle'),
    t('common.close'),
    startsWith(`${t('calendar.types.shift')}, `),
  );
  await capture('appointment-series');
  await pressControls(page, t('calendar.editor.delete'));
  await capture('appointment-delete-scope');
  await pressControls(page, t('common.cancel'), t('calendar.copy.title'));
  await pressControls(
    page,
    startsWith(formatFullDate('2027-02-10')),
    startsWith(formatFullDate('2027-02-17')),
  );
  await capture('appointment-copy');
});

defineScenario('complete visit', async ({ page, parameters, capture, t, formatFullDate }) => {
  const getCompleteLabel = (name: string): string => t('calendar.completion.buttonLabel', { name });
  await openPreview(page, { ...parameters, now: '2027-02-05T20:30' });
  await capture('calendar-evening');
  await pressControls(page, getCompleteLabel('Kenta Mori'));
  await capture('complete-visit');
  await enterText(page, t('calendar.completion.spent'), '640');
  await enterText(page, t('earnings.kinds.tip'), '1,2,3');
  await pressControls(page, t('calendar.rebooking.title'), t('calendar.completion.submit'));
  await capture('complete-visit-error');
  await enterText(page, t('earnings.kinds.tip'), '80');
  await pressControls(page, t('calendar.completion.submit'));
  await findControl(page, t('common.undo')).waitFor();
  await capture('complete-visit-saved');

  await openPreview(page, { ...parameters, now: '2027-02-05T02:20' });
  await pressControls(
    page,
    startsWith(formatFullDate('2027-02-04')),
    getCompleteLabel(t('calendar.types.shift')),
  );
  await capture('complete-shift');
  await pressControls(page, t('discreet.toggle'));
  await capture('complete-shift-discreet');

  await openPreview(page, parameters);
  await pressControls(page, t('tabs.Clients'), /^Daniel Reyes/, t('clients.upcoming.bookAgain'));
  await capture('book-again');
});

defineScenario('long appointment', async ({ page, parameters, capture, t }) => {
  const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
  const locale = parameters.locale.replace('GB', 'US');
  await openPreview(page, { ...parameters, locale, dataset: 'empty', now: '2027-02-05T21:00' });
  await pressControls(page, t('calendar.add'), startsWith(`${t('clients.client')}, `));
  await enterText(page, t('clients.picker.search'), name);
  await pressControls(page, startsWith(t('clients.picker.create', { name })));
  await enterText(page, t('common.note'), 'Bring the anniversary card and confirm the table. '.repeat(8));
  await capture('appointment-long');
  await pressControls(page, t('common.save'));
  await capture('calendar-long');
});
