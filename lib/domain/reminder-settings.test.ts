import { createDayCountFormSchema, type DayCountSetting } from './reminder-settings';

it.each<[DayCountSetting, string, number]>([
  ['birthdayLeadDays', '0', 0],
  ['birthdayLeadDays', ' ３０ ', 30],
  ['noContactDays', '7', 7],
  ['noContactDays', '365', 365],
])('reads %s of "%s"', (setting, text, expected) => {
  expect(createDayCountFormSchema(setting).parse({ dayCount: text })).toEqual({ dayCount: expected });
});

it.each<[DayCountSetting, string]>([
  ['birthdayLeadDays', ''],
  ['birthdayLeadDays', '-1'],
  ['birthdayLeadDays', '31'],
  ['birthdayLeadDays', '2.5'],
  ['noContactDays', '6'],
  ['noContactDays', '366'],
  ['noContactDays', '1e2'],
])('refuses %s of "%s"', (setting, text) => {
  const { error } = createDayCountFormSchema(setting).safeParse({ dayCount: text });
  expect(error?.issues[0].message).toBe(`reminders.${setting}.outOfRange`);
});
