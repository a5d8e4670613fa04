import {
  buildAppointment,
  buildClient,
  buildDeduction,
  buildEarningEntry,
  buildMemo,
  buildRepeatRule,
  buildVenue,
  buildVisit,
  type DatasetOverrides,
  LIFETIME_ENTITLEMENT,
} from './builders';

/** Matches every private value of `SECRET_DATASET`, a sum of its amounts, and the birthday's year. */
export const SECRET_PATTERN = /secret|\$\s?\d|7[,.]?77|\d(\.\d)?k\b|1971/i;

const links = { clientId: 'client-1', venueId: 'venue-1' };

/** A Premium phone on the evening of 5 February 2027, with a unique marker in every private field. */
export const SECRET_DATASET: DatasetOverrides = {
  device: { entitlement: LIFETIME_ENTITLEMENT },
  venues: [
    buildVenue({ name: 'secret-venue', hourlyRates: [{ effectiveDate: '2027-01-01', amount: '7771.00' }] }),
  ],
  clients: [
    buildClient({
      name: 'Ken secret-name',
      phoneticName: 'secret-phonetic-name',
      phoneNumber: '555 7772',
      warningNote: 'secret-warning',
      birthday: { month: 2, day: 10, year: 1971 },
      drinks: ['secret-drink'],
      topics: ['secret-topic'],
    }),
    buildClient({ id: 'client-2', name: 'Lena secret-other-name', drinks: ['secret-suggested-drink'] }),
  ],
  repeatRules: [buildRepeatRule({ weekdays: [4, 5], startDate: '2027-02-04' })],
  appointments: [
    buildAppointment({
      id: 'shift',
      startAt: '2027-02-04T20:00',
      endAt: '2027-02-05T02:00',
      venueId: 'venue-1',
      repeatRuleId: 'rule-1',
      note: 'secret-shift-note',
      reminderMinutes: 60,
    }),
    buildAppointment({
      id: 'past',
      type: 'dohan',
      startAt: '2027-02-05T18:00',
      endAt: '2027-02-05T19:00',
      note: 'secret-past-note',
      ...links,
    }),
    buildAppointment({
      id: 'next',
      type: 'dohan',
      startAt: '2027-02-07T18:00',
      endAt: '2027-02-07T19:00',
      note: 'secret-next-note',
      reminderMinutes: 15,
      ...links,
    }),
  ],
  memos: [buildMemo({ text: 'secret-memo', appointmentId: 'past' })],
  visits: [buildVisit({ spent: '7773.00', venueId: 'venue-1' })],
  earnings: [
    buildEarningEntry({
      date: '2027-02-05',
      amount: '7774.00',
      note: 'secret-entry-note',
      appointmentId: 'past',
      ...links,
    }),
    buildEarningEntry({
      id: 'entry-2',
      date: '2027-02-05',
      kind: 'commission',
      payoutStatus: 'pending',
      amount: '7775.00',
      ...links,
    }),
  ],
  deductions: [buildDeduction({ amount: '7776.00', note: 'secret-deduction-note', venueId: 'venue-1' })],
  goals: [{ id: '2027-02', month: '2027-02', amount: '77779.00' }],
};
