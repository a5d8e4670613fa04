import type { HueName } from './appearance';
import { MAX_INTERVAL_WEEKS } from './limits';
import type { AppointmentType } from './record-kinds';

export const APPOINTMENT_TYPE_STYLES = {
  shift: { icon: 'briefcase-outline', hue: 'green' },
  reservation: { icon: 'calendar-check-outline', hue: 'blue' },
  dohan: { icon: 'silverware-fork-knife', hue: 'pink' },
  after: { icon: 'glass-cocktail', hue: 'violet' },
  visit: { icon: 'account-arrow-right-outline', hue: 'teal' },
  call: { icon: 'phone-outline', hue: 'cyan' },
  meeting: { icon: 'account-group-outline', hue: 'indigo' },
  event: { icon: 'party-popper', hue: 'orange' },
  beauty: { icon: 'lipstick', hue: 'fuchsia' },
  training: { icon: 'school-outline', hue: 'amber' },
  off: { icon: 'sofa-outline', hue: 'slate' },
  personal_errand: { icon: 'shopping-outline', hue: 'lime' },
  delivery: { icon: 'package-variant-closed', hue: 'red' },
  other: { icon: 'shape-outline', hue: 'brown' },
} as const satisfies Record<AppointmentType, { icon: string; hue: HueName }>;

/** The choices for a repeat's interval and for booking again. */
export const WEEK_COUNT_OPTIONS = Array.from({ length: MAX_INTERVAL_WEEKS }, (_, index) => index + 1);
