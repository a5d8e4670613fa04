import { type Calendar, getCalendars, getLocales, type Locale } from 'expo-localization';

import { deviceLocalization } from './localization';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1 },
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function setPhoneSettings(locale: Partial<Locale>, calendar: Partial<Calendar>): void {
  jest.mocked(getLocales).mockReturnValue([locale as Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

it('reads the settings of the phone and numbers Monday as 1', () => {
  setPhoneSettings(
    { languageTag: 'de-DE', currencyCode: 'EUR', decimalSeparator: ',' },
    { uses24hourClock: false, firstWeekday: 2, timeZone: 'Europe/Berlin' },
  );

  expect(deviceLocalization.getLocale()).toEqual({
    languageTag: 'de-DE',
    currency: 'EUR',
    decimalSeparator: ',',
    uses24HourClock: false,
    firstWeekday: 1,
    timeZone: 'Europe/Berlin',
  });
});

it('has a default for each setting that the phone leaves null', () => {
  setPhoneSettings(
    { languageTag: 'en', currencyCode: null, decimalSeparator: null },
    { uses24hourClock: null, firstWeekday: null, timeZone: null },
  );

  expect(deviceLocalization.getLocale()).toEqual({
    languageTag: 'en',
    currency: 'USD',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 0,
    timeZone: 'UTC',
  });
});
