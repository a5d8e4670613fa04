import type { TFunction } from 'i18next';

import { countDaysUntilBirthday, getNextAge, isBirthdayNear } from '@/lib/domain/birthdays';
import type { Birthday } from '@/lib/domain/records';

import type { Formatter } from './formatter';

/** Returns text such as `in 3 days` for a birthday that is near, and otherwise undefined. */
export function formatBirthdayCountdown(
  t: TFunction,
  birthday: Birthday | undefined,
  today: string,
): string | undefined {
  if (!birthday || !isBirthdayNear(birthday, today)) return undefined;
  const count = countDaysUntilBirthday(birthday, today);
  return count === 0 ? t('clients.birthday.today') : t('clients.birthday.inDays', { count });
}

/** Returns text such as `8 Feb · turns 37`. The age needs a birth year, and discreet mode hides it. */
export function formatBirthdayWithAge(formatter: Formatter, birthday: Birthday, today: string): string {
  const { t, formatBirthday, isDiscreet } = formatter;
  const date = formatBirthday({ ...birthday, year: undefined });
  const age = getNextAge(birthday, today);
  return age === undefined || isDiscreet ? date : `${date} · ${t('clients.birthday.age', { age })}`;
}
