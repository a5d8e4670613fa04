import type { AppointmentType, EarningKind } from '@/constants/record-kinds';
import { createDefaultSettings, type Snapshot } from '@/lib/domain/dataset';
import { addDays, addMonths, getMonth, getWeekday, joinDateTime, toInstant } from '@/lib/domain/dates';
import type { Appointment, Client, EarningEntry } from '@/lib/domain/records';

/** Invented people and places, dated relative to `today`. It fits the free tier. */
export function createSampleSnapshot(today: string, currency: string): Snapshot {
  const getDate = (dayOffset: number): string => addDays(today, dayOffset);
  const getInstant = (dayOffset: number): string =>
    toInstant(joinDateTime(getDate(dayOffset), '08:00')).toISOString();
  const toAmount = (dollars: number): string => `${Math.round(dollars) * (currency === 'JPY' ? 100 : 1)}.00`;
  const createdAt = getInstant(-180);

  function createClient(
    id: string,
    name: string,
    daysSinceContact: number,
    details: Partial<Client> = {},
  ): Client {
    return {
      id,
      name,
      drinks: [],
      topics: [],
      lastContactAt: getInstant(-daysSinceContact),
      createdAt,
      ...details,
    };
  }

  function createBirthday(dayOffset: number): Client['birthday'] {
    const [, month, day] = getDate(dayOffset).split('-').map(Number);
    return { month, day };
  }

  function createAppointment(
    id: string,
    type: AppointmentType,
    dayOffset: number,
    [startTime, endTime]: [string, string],
    details: Partial<Appointment> = {},
  ): Appointment {
    const startAt = joinDateTime(getDate(dayOffset), startTime);
    const endAt = joinDateTime(getDate(endTime > startTime ? dayOffset : dayOffset + 1), endTime);
    return {
      id,
      type,
      startAt,
      endAt,
      note: '',
      status: 'planned',
      createdAt,
      updatedAt: createdAt,
      ...details,
    };
  }

  function createEntry(
    date: string,
    kind: EarningKind,
    dollars: number,
    details: Partial<EarningEntry> = {},
  ): EarningEntry {
    const payoutStatus = kind === 'commission' ? 'paid' : undefined;
    return {
      id: `entry-${date}-${kind}`,
      date,
      kind,
      amount: toAmount(dollars),
      venueId: 'lumen',
      payoutStatus,
      note: '',
      createdAt,
      ...details,
    };
  }

  const earlierEntries = [4800, 7200, 5400, 5100, 4600].flatMap((total, index) => {
    const month = addMonths(getMonth(today), -1 - index);
    const venueId = index < 3 ? 'lumen' : 'aster';
    return [
      createEntry(`${month}-08`, 'sales', total * 0.62, {
        venueId,
        clientId: ['kenta', 'daniel', 'haruto'][index % 3],
      }),
      createEntry(`${month}-15`, 'tip', total * 0.25, { venueId }),
      createEntry(`${month}-22`, 'commission', total * 0.13, { venueId }),
    ];
  });

  return {
    settings: createDefaultSettings(currency),
    venues: [
      {
        id: 'lumen',
        name: 'Club Lumen',
        colour: 'pink',
        archived: false,
        hourlyRates: [{ effectiveDate: getDate(-180), amount: toAmount(22) }],
        payPeriod: { kind: 'monthly', closingDay: 15 },
      },
      { id: 'aster', name: 'Bar Aster', colour: 'blue', archived: true },
    ],
    clients: [
      createClient('daniel', 'Daniel Reyes', 0, { drinks: ['Negroni'], topics: ['His gallery opening'] }),
      createClient('kenta', 'Kenta Mori', 2, {
        phoneticName: 'もり けんた',
        phoneNumber: '+1 202 555 0142',
        warningNote: 'Shellfish allergy',
        birthday: createBirthday(3),
        drinks: ['Hibiki highball', 'Dry martini', 'Oolong'],
        topics: ['How the Osaka marathon training is going', 'His new puppy, Momo'],
      }),
      createClient('haruto', 'Haruto Ueda', 6, { drinks: ['Champagne'], birthday: createBirthday(75) }),
      createClient('lena', 'Lena Ortiz', 11, { birthday: createBirthday(6) }),
      createClient('marcus', 'Marcus Bell', 34, { drinks: ['Old fashioned'] }),
      createClient('shun', 'Shun Takeda', 41),
      createClient('yuki', 'Yuki Arai', 0, { lastContactAt: undefined, createdAt: getInstant(-9) }),
    ],
    repeatRules: [
      {
        id: 'shift-rule',
        weekdays: [-3, -1, 0, 1].map((dayOffset) => getWeekday(getDate(dayOffset))).sort(),
        startDate: getDate(-28),
        exceptions: [],
      },
      {
        id: 'beauty-rule',
        weekdays: [getWeekday(getDate(-4))],
        intervalWeeks: 2,
        startDate: getDate(-4),
        exceptions: [],
      },
    ],
    appointments: [
      createAppointment('shift', 'shift', -28, ['20:00', '02:00'], {
        venueId: 'lumen',
        repeatRuleId: 'shift-rule',
        reminderMinutes: 60,
      }),
      createAppointment('beauty', 'beauty', -4, ['13:00', '14:30'], {
        repeatRuleId: 'beauty-rule',
        note: 'Nails and lashes',
      }),
      createAppointment('dohan-tonight', 'dohan', 0, ['18:00', '19:45'], {
        clientId: 'kenta',
        venueId: 'lumen',
        note: 'Table booked at 18:00',
      }),
      createAppointment('reservation-tonight', 'reservation', 0, ['22:30', '23:30'], {
        clientId: 'daniel',
        venueId: 'lumen',
        reminderMinutes: 15,
      }),
      createAppointment('reservation-past', 'reservation', -1, ['21:00', '23:00'], {
        clientId: 'daniel',
        venueId: 'lumen',
        status: 'done',
      }),
      createAppointment('dohan-past', 'dohan', -7, ['18:00', '19:45'], {
        clientId: 'kenta',
        venueId: 'lumen',
        status: 'done',
      }),
      createAppointment('after', 'after', 2, ['02:15', '04:00'], { clientId: 'haruto' }),
      createAppointment('dohan-next', 'dohan', 6, ['18:30', '19:45'], { clientId: 'lena', venueId: 'lumen' }),
      createAppointment('reservation-next', 'reservation', 7, ['21:00', '22:30'], {
        clientId: 'kenta',
        venueId: 'lumen',
      }),
    ],
    memos: [
      {
        id: 'memo-1',
        clientId: 'kenta',
        at: getInstant(-7),
        text: 'Promoted to branch manager. Wants to bring his team in March.',
      },
      {
        id: 'memo-2',
        clientId: 'kenta',
        at: getInstant(-21),
        text: 'Prefers the corner table, away from the piano.',
      },
      { id: 'memo-3', clientId: 'daniel', at: getInstant(-1), text: 'Just back from Lisbon.' },
    ],
    visits: [
      {
        id: 'visit-1',
        clientId: 'kenta',
        at: joinDateTime(getDate(-7), '18:00'),
        venueId: 'lumen',
        spent: toAmount(640),
        appointmentId: 'dohan-past',
      },
      {
        id: 'visit-2',
        clientId: 'kenta',
        at: joinDateTime(getDate(-21), '21:00'),
        venueId: 'lumen',
        spent: toAmount(1180),
      },
      {
        id: 'visit-3',
        clientId: 'daniel',
        at: joinDateTime(getDate(-1), '21:00'),
        venueId: 'lumen',
        spent: toAmount(820),
        appointmentId: 'reservation-past',
      },
    ],
    earnings: [
      createEntry(getDate(-1), 'sales', 820, { clientId: 'daniel', appointmentId: 'reservation-past' }),
      createEntry(getDate(-1), 'tip', 200, { clientId: 'daniel', appointmentId: 'reservation-past' }),
      createEntry(getDate(-1), 'commission', 160, { payoutStatus: 'pending' }),
      createEntry(getDate(-3), 'sales', 680, { clientId: 'haruto' }),
      createEntry(getDate(-3), 'tip', 420, { note: 'Birthday table' }),
      createEntry(getDate(-3), 'commission', 120),
      ...earlierEntries,
    ],
    deductions: [
      {
        id: 'deduction-1',
        date: getDate(-1),
        kind: 'transport',
        amount: toAmount(24),
        venueId: 'lumen',
        note: 'Taxi home',
      },
      {
        id: 'deduction-2',
        date: getDate(-3),
        kind: 'tip_out',
        amount: toAmount(60),
        venueId: 'lumen',
        note: '',
      },
    ],
    goals: [{ id: getMonth(today), month: getMonth(today), amount: toAmount(6000) }],
  };
}
