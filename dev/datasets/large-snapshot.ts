import { APPOINTMENT_TYPES, DEDUCTION_KINDS, EARNING_KINDS } from '@/constants/record-kinds';
import { createDefaultSettings, type Snapshot } from '@/lib/domain/dataset';
import { addDays, getMonth, getWeekday, joinDateTime, padTwoDigits } from '@/lib/domain/dates';
import type { Appointment, Client, EarningEntry, RepeatRule, Venue } from '@/lib/domain/records';

import { createSeededRandom } from './seeded-random';

const HISTORY_DAY_COUNT = 5 * 365;
const FUTURE_DAY_COUNT = 60;
const ONGOING_RULE_COUNT = 3;

const GIVEN_NAMES = [
  'Kenta',
  'Daniel',
  'Haruto',
  'Lena',
  'Marcus',
  'Shun',
  'Yuki',
  'Émile',
  'Sora',
  'Priya',
  'Omar',
  'Mia',
  'Noah',
  'Ren',
  'Aiko',
  'Luca',
  'Chloé',
  'Ivan',
  'Taro',
  'Zoe',
];
const FAMILY_NAMES = [
  'Mori',
  'Reyes',
  'Ueda',
  'Ortiz',
  'Bell',
  'Takeda',
  'Arai',
  'Laurent',
  'Kim',
  'Patel',
  'Haddad',
  'Novak',
  'Sato',
  'Rossi',
  'Chen',
  'Weber',
  '森',
  '吉田',
  '高橋',
  'Silva',
];
const DRINKS = [
  'Highball',
  'Dry martini',
  'Oolong',
  'Negroni',
  'Champagne',
  'Shochu',
  'Red wine',
  'Ginger ale',
];
const SENTENCES = [
  'Prefers the corner table, away from the piano.',
  'Wants to bring the team next month.',
  'Just back from a trip to Lisbon.',
  'Training for the spring marathon.',
  'Daughter starts school in April.',
  'Asked about the new menu.',
  'Moving office, so will come on weekdays.',
  '来月は出張が多いとのこと。',
  'Collects jazz records.',
  'Has taken up golf.',
];

/**
 * Five years of heavy use with invented data: 500 clients, 10,000 appointments, 60 rules, 15,000 entries, 5,000
 * memos and 5,000 visits. `scale` multiplies every count.
 */
export function createLargeSnapshot(seed: number, today: string, scale = 1): Snapshot {
  const { drawChance, drawId, drawInteger, drawItem } = createSeededRandom(seed);
  const createList = <Item>(count: number, createItem: (index: number) => Item): Item[] =>
    Array.from({ length: Math.round(count * scale) }, (_, index) => createItem(index));
  const drawPastDate = (dayCount = HISTORY_DAY_COUNT): string => addDays(today, -1 - drawInteger(dayCount));
  const drawInstant = (dayCount?: number): string => `${drawPastDate(dayCount)}T12:00:00.000Z`;
  const drawAmount = (): string => `${10 + drawInteger(600)}.${drawItem(['00', '00', '00', '50'])}`;
  const drawNote = (): string => (drawChance(0.3) ? drawItem(SENTENCES) : '');

  const venues = (['pink', 'blue', 'teal'] as const).map((colour, index): Venue => ({
    id: drawId(),
    name: ['Club Lumen', 'Bar Aster', 'Salon Iris'][index],
    colour,
    archived: false,
    hourlyRates: [{ effectiveDate: addDays(today, -HISTORY_DAY_COUNT), amount: '20.00' }],
    payPeriod: { kind: 'monthly', closingDay: 15 },
  }));

  const clients = createList(500, (): Client => ({
    id: drawId(),
    name: `${drawItem(GIVEN_NAMES)} ${drawItem(FAMILY_NAMES)}`,
    birthday: drawChance(0.7) ? { month: 1 + drawInteger(12), day: 1 + drawInteger(28) } : undefined,
    drinks: [...new Set([drawItem(DRINKS), drawItem(DRINKS)])],
    topics: [drawItem(SENTENCES)],
    lastContactAt: drawInstant(120),
    createdAt: `${addDays(today, -HISTORY_DAY_COUNT)}T12:00:00.000Z`,
  }));

  const repeatRules = createList(60, (index): RepeatRule => {
    // The first rule falls on today's weekday, so that today has a shift at every scale and seed.
    const startDate = index === 0 ? addDays(today, -7 * (3 + drawInteger(250))) : drawPastDate();
    const untilDate = index < ONGOING_RULE_COUNT ? undefined : addDays(startDate, 30 + drawInteger(120));
    return {
      id: drawId(),
      weekdays: [getWeekday(startDate)],
      startDate,
      untilDate,
      exceptions: [addDays(startDate, 14)],
    };
  });

  function createAppointment(rule: RepeatRule | undefined): Appointment {
    const date =
      rule?.startDate ?? addDays(drawPastDate(HISTORY_DAY_COUNT + FUTURE_DAY_COUNT), FUTURE_DAY_COUNT);
    const type = rule ? 'shift' : drawItem(APPOINTMENT_TYPES);
    const startHour = type === 'shift' ? 20 : 10 + drawInteger(13);
    const createdAt = drawInstant();
    return {
      id: drawId(),
      type,
      startAt: joinDateTime(date, `${startHour}:00`),
      endAt:
        type === 'shift'
          ? joinDateTime(addDays(date, 1), '02:00')
          : joinDateTime(date, `${padTwoDigits(startHour + 1)}:00`),
      clientId: type === 'shift' ? undefined : drawItem(clients).id,
      venueId: drawItem(venues).id,
      repeatRuleId: rule?.id,
      reminderMinutes: drawChance(0.5) ? 60 : undefined,
      note: drawNote(),
      status: rule || date >= today ? 'planned' : 'done',
      createdAt,
      updatedAt: createdAt,
    };
  }

  function createEntry(): EarningEntry {
    const date = drawPastDate();
    const kind = drawItem(EARNING_KINDS);
    const payoutStatus = date < addDays(today, -20) ? 'paid' : 'pending';
    return {
      id: drawId(),
      date,
      kind,
      amount: drawAmount(),
      venueId: drawItem(venues).id,
      clientId: drawChance(0.6) ? drawItem(clients).id : undefined,
      payoutStatus: kind === 'commission' ? payoutStatus : undefined,
      note: drawNote(),
      createdAt: `${date}T12:00:00.000Z`,
    };
  }

  const month = getMonth(today);
  return {
    settings: createDefaultSettings('USD'),
    venues,
    clients,
    repeatRules,
    appointments: createList(10_000, (index) => createAppointment(repeatRules[index])),
    earnings: createList(15_000, createEntry),
    memos: createList(5000, () => ({
      id: drawId(),
      clientId: drawItem(clients).id,
      at: drawInstant(),
      text: `${drawItem(SENTENCES)} ${drawItem(SENTENCES)}`,
    })),
    visits: createList(5000, () => ({
      id: drawId(),
      clientId: drawItem(clients).id,
      at: joinDateTime(drawPastDate(), '21:00'),
      venueId: drawItem(venues).id,
      spent: drawAmount(),
    })),
    deductions: createList(1000, () => ({
      id: drawId(),
      date: drawPastDate(),
      kind: drawItem(DEDUCTION_KINDS),
      amount: `${5 + drawInteger(60)}.00`,
      venueId: drawItem(venues).id,
      note: '',
    })),
    goals: [{ id: month, month, amount: '90000.00' }],
  };
}
