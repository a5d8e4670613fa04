import { createFakeLocalization } from '@/dev/fakes/fake-system';

import { createFormatter, type Formatter, type FormatterOptions } from './formatter';
import { translateIssue } from './translate';

const deviceLocale = createFakeLocalization().locale;

function buildFormatter(overrides: Partial<FormatterOptions> = {}): Formatter {
  return createFormatter({
    language: 'en',
    deviceLocale,
    currency: 'USD',
    isDiscreet: false,
    currentYear: 2027,
    ...overrides,
  });
}

describe('translation', () => {
  it('gives each count of one key its own text', () => {
    const { t } = buildFormatter();
    expect([1, 2, 1].map((count) => t('calendar.count', { count }))).toEqual([
      '1 appointment',
      '2 appointments',
      '1 appointment',
    ]);
  });

  it('gives each interpolated value of one key its own text', () => {
    const { t } = buildFormatter();
    expect([1, 2].map((hours) => t('time.hours', { hours }))).toEqual(['1 h', '2 h']);
  });
});

describe('dates and times', () => {
  it('keeps its date functions when discreet mode changes', () => {
    expect(buildFormatter({ isDiscreet: true }).formatDay).toBe(buildFormatter().formatDay);
  });

  it('orders a date as the region does', () => {
    const formatter = buildFormatter({ deviceLocale: { ...deviceLocale, languageTag: 'en-US' } });
    expect(formatter.formatDay('2027-02-05')).toBe('Fri, Feb 5');
  });

  it('writes a Japanese date with its weekday in brackets', () => {
    expect(buildFormatter({ language: 'ja' }).formatDay('2027-02-05')).toBe('2月5日(金)');
  });

  it('adds the year to a date outside the current year', () => {
    expect(buildFormatter().formatDate('2026-12-31')).toBe('31 Dec 2026');
  });

  it.each([
    ['00:05', '12:05 AM'],
    ['12:00', '12:00 PM'],
    ['20:30', '8:30 PM'],
  ])('writes %s as %s on a 12-hour clock', (time, expected) => {
    expect(
      buildFormatter({ deviceLocale: { ...deviceLocale, uses24HourClock: false } }).formatTime(time),
    ).toBe(expected);
  });

  it.each([
    [45, '45 min'],
    [360, '6 h'],
    [105, '1 h 45 min'],
  ])('writes %d minutes as %s', (minuteCount, expected) => {
    expect(buildFormatter().formatDuration(minuteCount)).toBe(expected);
  });
});

describe('private values', () => {
  it.each([
    ['USD', 240_000, '$2,400'],
    ['USD', 5750, '$57.50'],
    ['JPY', 3_000_000, '¥30,000'],
    ['JPY', 2350, '¥23.50'],
  ])('writes %s %d hundredths as %s', (currency, hundredths, expected) => {
    expect(buildFormatter({ currency }).formatAmount(hundredths)).toBe(expected);
  });

  it('shows no year for a 29 February birthday without one', () => {
    expect(buildFormatter().formatBirthday({ month: 2, day: 29 })).toBe('29 Feb');
  });

  it('masks an amount in discreet mode', () => {
    expect(buildFormatter({ isDiscreet: true }).formatAmount(240_000)).toBe('•••••');
  });

  it.each([
    ['Kenta Mori', 'K•••'],
    ['𠮷田', '𠮷•••'],
    ['👩‍🎤 Mia', '👩‍🎤•••'],
    ['E\u0301mile', 'É•••'],
    ['🇯🇵 Ken', '🇯🇵•••'],
  ])('masks the name %s as %s', (name, expected) => {
    expect(buildFormatter({ isDiscreet: true }).formatClientName(name)).toBe(expected);
  });
});

describe('translation', () => {
  it('fills the count of a schema issue', () => {
    expect(translateIssue(buildFormatter().t, 'validation.tooLong:60')).toBe('Use at most 60 characters.');
  });

  it('keeps interpolated text that looks like a placeholder as text', () => {
    expect(buildFormatter().t('common.clearField', { label: '<b>$t(common.save)' })).toBe(
      'Clear <b>$t(common.save)',
    );
  });
});
