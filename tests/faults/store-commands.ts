import fc from 'fast-check';

import { APPOINTMENT_STATUSES, EARNING_KINDS } from '@/constants/record-kinds';
import { createNewDraft } from '@/lib/domain/appointment-defaults';
import { createDraft } from '@/lib/domain/appointment-draft';
import { type Collection, findRecord, type Identified, listRecords } from '@/lib/domain/collection';
import { createSnapshot, type Dataset } from '@/lib/domain/dataset';
import { addDays, getWeekday } from '@/lib/domain/dates';
import { listEditScopes } from '@/lib/domain/edit-scopes';
import { getOccurrenceKey, listOccurrences, type Occurrence } from '@/lib/domain/occurrences';
import { SERIES_SCOPES } from '@/lib/domain/series';
import { sortByKey } from '@/lib/domain/sort-by-key';
import type { AppStore, CommitResult, WriteResult } from '@/lib/store/app-store';
import * as appointments from '@/lib/store/appointment-actions';
import { confirmBackupSaved, restoreBackup } from '@/lib/store/backup-actions';
import { dismissBackupPrompt } from '@/lib/store/backup-prompt-actions';
import { disableBiometrics } from '@/lib/store/biometric-actions';
import * as clients from '@/lib/store/client-actions';
import { importClients } from '@/lib/store/csv-actions';
import * as earnings from '@/lib/store/earning-actions';
import * as pay from '@/lib/store/pay-actions';
import { setNoContactDays } from '@/lib/store/reminder-actions';
import { setDiscreet, updateSettings } from '@/lib/store/settings-actions';
import * as venues from '@/lib/store/venue-actions';

import { buildClients, buildDataset } from '../support/builders';

const FIRST_DATE = '2027-02-01';
const DAY_COUNT = 21;
const BACKUP_CREATED_AT = '2027-02-01T12:00:00.000Z';

/** The random input of one command. The same input and dataset give the same action on any store. */
export interface CommandInput {
  name: CommandName;
  first: number;
  second: number;
}

interface CommandContext extends Omit<CommandInput, 'name'> {
  store: AppStore;
  dataset: Dataset;
  date: string;
  occurrence: Occurrence | undefined;
  pickId(collection: Collection<Identified>): string | undefined;
}

/** Returns undefined when the dataset has no record for the command to act on. */
type Command = (context: CommandContext) => Promise<CommitResult | WriteResult> | undefined;

function pickItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

/** Ids come from small pools, so that commands also meet records that exist already or were deleted. */
const COMMANDS = {
  saveClient: ({ store, first, second }) =>
    clients.saveClient(store, `client-${first % 14}`, {
      name: `Name ${second}`,
      drinks: [],
      topics: [],
      birthday: { month: 2, day: 1 + (second % 29) },
    }),
  deleteClient: ({ store, first }) => clients.deleteClient(store, `client-${first % 14}`),
  logContact: ({ store, first }) => clients.logContact(store, `client-${first % 14}`),
  importClients: ({ store, first, second }) =>
    importClients(
      store,
      [first, second].map((index) => ({ name: `Imported ${index}`, drinks: [], topics: [], notes: 'Note' })),
    ),
  saveMemo: ({ store, first, second }) =>
    clients.saveMemo(store, { id: `memo-${first % 4}`, clientId: `client-${second % 14}`, text: 'Memo' }),
  deleteMemo: ({ store, first }) => clients.deleteMemo(store, `memo-${first % 4}`),
  saveVisit: ({ store, first, second, date }) =>
    clients.saveVisit(store, {
      id: `visit-${first % 4}`,
      clientId: `client-${second % 14}`,
      venueId: `venue-${first % 3}`,
      at: `${date}T20:00`,
    }),
  deleteVisit: ({ store, first }) => clients.deleteVisit(store, `visit-${first % 4}`),
  saveVenue: ({ store, first, second }) =>
    venues.saveVenue(store, `venue-${first % 3}`, { name: `Venue ${second}`, colour: 'blue' }),
  setVenueArchived: ({ store, first, second }) =>
    venues.setVenueArchived(store, `venue-${first % 3}`, second % 2 === 0),
  deleteVenue: ({ store, first }) => venues.deleteVenue(store, `venue-${first % 3}`),
  saveHourlyRate: ({ store, first, date }) =>
    pay.saveHourlyRate(store, `venue-${first % 3}`, { effectiveDate: date, amount: '10.00' }, date),
  deleteHourlyRate: ({ store, first, date }) => pay.deleteHourlyRate(store, `venue-${first % 3}`, date),
  saveDeduction: ({ store, first, date }) =>
    pay.saveDeduction(store, `deduction-${first % 3}`, {
      date,
      kind: 'transport',
      amount: '5.00',
      venueId: `venue-${first % 3}`,
      note: '',
    }),
  deleteDeduction: ({ store, first }) => pay.deleteDeduction(store, `deduction-${first % 3}`),
  saveEntry: ({ store, dataset, first, second, date, pickId }) =>
    earnings.saveEntry(
      store,
      {
        date,
        kind: pickItem(EARNING_KINDS, first),
        amount: `${second}.50`,
        clientId: pickId(dataset.clients),
        venueId: pickId(dataset.venues),
        payoutStatus: 'pending',
        note: '',
      },
      second % 2 === 0 ? pickId(dataset.earnings) : undefined,
    ),
  deleteEntry: ({ store, dataset, pickId }) =>
    earnings.deleteEntry(store, pickId(dataset.earnings) ?? 'missing'),
  markCommissionsPaid: ({ store, dataset }) =>
    earnings.markCommissionsPaid(
      store,
      listRecords(dataset.earnings).map(({ id }) => id),
    ),
  saveGoal: ({ store, first }) => earnings.saveGoal(store, '2027-02', `${first + 1}.00`),
  deleteGoal: ({ store }) => earnings.deleteGoal(store, '2027-02'),
  addAppointment: ({ store, dataset, first, second, date, pickId }) =>
    appointments.addAppointment(store, {
      ...createNewDraft(dataset, date, pickId(dataset.clients)),
      type: pickItem(['shift', 'dohan'] as const, second),
      reminderMinutes: 60,
      weekdays: first % 2 === 0 ? [getWeekday(date)] : [],
    }),
  editOccurrence({ store, dataset, first, second, date, occurrence }) {
    if (!occurrence) return undefined;
    const original = createDraft(
      occurrence,
      findRecord(dataset.repeatRules, occurrence.appointment.repeatRuleId),
    );
    const edit = pickItem(
      [
        { date },
        { startTime: '19:00' },
        { status: pickItem(APPOINTMENT_STATUSES, second) },
        { weekdays: [second % 7] },
        { weekdays: [] },
      ],
      first + second,
    );
    const draft = { ...original, ...edit };
    return appointments.editOccurrence(
      store,
      getOccurrenceKey(occurrence),
      draft,
      pickItem(listEditScopes(original, draft), second),
    );
  },
  deleteOccurrence: ({ store, second, occurrence }) =>
    occurrence &&
    appointments.deleteOccurrence(store, getOccurrenceKey(occurrence), pickItem(SERIES_SCOPES, second)),
  completeVisit: ({ store, second, occurrence }) =>
    occurrence &&
    appointments.completeVisit(store, getOccurrenceKey(occurrence), {
      sales: `${second}.00`,
      tip: '5.00',
      memo: 'Memo',
      endTime: '23:30',
      rebookingWeeks: second % 3 || null,
    }),
  copyOccurrence: ({ store, date, occurrence }) =>
    occurrence && appointments.copyOccurrence(store, occurrence, [date, addDays(date, 1)]),
  setNoContactDays: ({ store, first }) => setNoContactDays(store, 7 + first),
  setDiscreet: ({ store, first }) => setDiscreet(store, first % 2 === 0),
  updateSettings: ({ store, first }) =>
    updateSettings(store, {
      notificationStyle: pickItem(['generic', 'detailed'] as const, first),
      birthdayLeadDays: first % 31,
    }),
  disableBiometrics: ({ store }) => disableBiometrics(store),
  dismissBackupPrompt: ({ store }) => dismissBackupPrompt(store),
  confirmBackupSaved: ({ store, dataset }) =>
    confirmBackupSaved(store, {
      dataset,
      createdAt: BACKUP_CREATED_AT,
      file: { name: '', mimeType: '', bytes: new Uint8Array() },
    }),
  restoreBackup: ({ store, first }) =>
    restoreBackup(store, {
      createdAt: BACKUP_CREATED_AT,
      snapshot: createSnapshot(
        buildDataset({ clients: buildClients(first % 13), settings: { discreet: true } }),
      ),
    }),
} satisfies Record<string, Command>;

type CommandName = keyof typeof COMMANDS;

export const commandInputArbitrary: fc.Arbitrary<CommandInput> = fc.record({
  name: fc.constantFrom(...(Object.keys(COMMANDS) as CommandName[])),
  first: fc.nat(99),
  second: fc.nat(99),
});

export function runCommand(store: AppStore, { name, first, second }: CommandInput): ReturnType<Command> {
  const { dataset } = store.state.getState();
  const occurrences = listOccurrences(dataset, {
    startDate: FIRST_DATE,
    endDate: addDays(FIRST_DATE, DAY_COUNT),
  });
  return COMMANDS[name]({
    store,
    dataset,
    first,
    second,
    date: addDays(FIRST_DATE, (first + second) % DAY_COUNT),
    occurrence: pickItem(
      sortByKey(occurrences, ({ date, appointment }) => date + appointment.id),
      first,
    ),
    pickId: (collection) =>
      pickItem(
        listRecords(collection)
          .map(({ id }) => id)
          .sort(),
        first,
      ),
  });
}
