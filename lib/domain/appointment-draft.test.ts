import { buildAppointment, buildDataset, buildVenue } from '@/tests/support/builders';
import { buildDraft } from '@/tests/support/calendar-builders';

import { createNewDraft, getTypeDefaults, listSuggestedTypes } from './appointment-defaults';
import { type AppointmentDraft, createDraftSchema, getEndTimeAfterMove } from './appointment-draft';
import { listEditScopes } from './edit-scopes';

const LATER = '2027-02-03T12:00:00.000Z';

describe('createNewDraft', () => {
  it('starts as an evening shift at the only venue', () => {
    const draft = createNewDraft(buildDataset({ venues: [buildVenue()] }), '2027-02-05');

    expect(draft).toEqual(buildDraft({ venueId: 'venue-1' }));
  });

  it('takes the times and reminder of the last saved shift, whatever was saved since', () => {
    const appointments = [
      buildAppointment({ id: 'older' }),
      buildAppointment({
        id: 'newer',
        startAt: '2027-01-05T19:00',
        endAt: '2027-01-06T01:00',
        reminderMinutes: 60,
        updatedAt: LATER,
      }),
      buildAppointment({ id: 'call', type: 'call', updatedAt: '2027-02-04T12:00:00.000Z' }),
    ];

    expect(createNewDraft(buildDataset({ appointments }), '2027-02-09')).toEqual(
      buildDraft({ date: '2027-02-09', startTime: '19:00', endTime: '01:00', reminderMinutes: 60 }),
    );
  });

  it('starts with the last used type for a user who has no shifts', () => {
    const dataset = buildDataset({ appointments: [buildAppointment({ type: 'beauty' })] });

    expect(createNewDraft(dataset, '2027-02-09').type).toBe('beauty');
  });

  it.each([
    ['call', 'beauty'],
    ['shift', 'reservation'],
  ] as const)('books a client after a beauty booking and a %s as %s', (type, expectedType) => {
    const appointments = [
      buildAppointment({ type: 'beauty', clientId: 'client-1' }),
      buildAppointment({ id: 'later', type, updatedAt: LATER }),
    ];

    expect(createNewDraft(buildDataset({ appointments }), '2027-02-09', 'client-2').type).toBe(expectedType);
  });
});

describe('getTypeDefaults', () => {
  it('ignores the actual end of a completed occurrence', () => {
    const completed = buildAppointment({
      id: 'done',
      status: 'done',
      endAt: '2027-02-06T02:40',
      updatedAt: LATER,
    });

    expect(
      getTypeDefaults(buildDataset({ appointments: [buildAppointment(), completed] }), 'shift').endTime,
    ).toBe('02:00');
  });

  it('never suggests an archived venue', () => {
    const dataset = buildDataset({
      appointments: [buildAppointment({ venueId: 'venue-1' })],
      venues: [buildVenue({ archived: true })],
    });

    expect(getTypeDefaults(dataset, 'shift').venueId).toBeNull();
  });
});

describe('listSuggestedTypes', () => {
  it('includes a type once it has been used', () => {
    const dataset = buildDataset({ appointments: [buildAppointment({ type: 'call' })] });

    expect(listSuggestedTypes(dataset)).toEqual(['shift', 'reservation', 'dohan', 'after', 'call']);
  });
});

describe('createDraftSchema', () => {
  it('rejects a repeat that ends before its first date', () => {
    const result = createDraftSchema(buildDraft()).safeParse(
      buildDraft({ weekdays: [1], untilDate: '2027-02-07' }),
    );

    expect(result.error?.issues).toMatchObject([
      { path: ['untilDate'], message: 'calendar.validation.repeatHasNoDates' },
    ]);
  });

  it('accepts an occurrence that moves past the end of its series', () => {
    const original = buildDraft({ weekdays: [5], untilDate: '2027-02-05' });

    expect(
      createDraftSchema(original).safeParse({ ...original, date: '2027-02-06', weekdays: [6] }).success,
    ).toBe(true);
  });
});

describe('listEditScopes', () => {
  it.each<[string, number[], Partial<AppointmentDraft>, string[]]>([
    ['a new time', [5], { startTime: '19:00' }, ['this', 'following', 'all']],
    [
      'a new date that the only weekday follows',
      [5],
      { date: '2027-02-06', weekdays: [6] },
      ['this', 'following', 'all'],
    ],
    ['a new date among several weekdays', [1, 5], { date: '2027-02-06' }, ['this']],
    ['a new status', [5], { status: 'cancelled' }, ['this']],
    ['new weekdays', [5], { weekdays: [4, 5] }, ['following', 'all']],
    ['no repeat', [5], { weekdays: [] }, ['following', 'all']],
    ['a new date and new weekdays', [1, 5], { date: '2027-02-06', weekdays: [1, 6] }, ['following']],
  ])('offers the scopes that can hold %s', (_name, weekdays, patch, expected) => {
    const original = buildDraft({ weekdays });

    expect(listEditScopes(original, { ...original, ...patch })).toEqual(expected);
  });
});

describe('getEndTimeAfterMove', () => {
  it.each([
    ['shift', '21:30'],
    ['reservation', '00:30'],
  ] as const)('ends a %s from 20:00 to 21:30 that moves to 23:00 at %s', (type, expected) => {
    expect(getEndTimeAfterMove(buildDraft({ type, endTime: '21:30' }), '23:00')).toBe(expected);
  });
});
