import type { TFunction } from 'i18next';

import { countDaysUntilBirthday, isBirthdayNear } from '@/lib/domain/birthdays';
import type { Birthday } from '@/lib/domain/records';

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
