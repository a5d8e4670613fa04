import { createDataset, createDefaultSettings, type Dataset, type RecordLists } from '@/lib/domain/dataset';
import type {
  Appointment,
  Client,
  Deduction,
  EarningEntry,
  Memo,
  RepeatRule,
  Venue,
  Visit,
} from '@/lib/domain/records';
import type { DeviceState, Entitlement, Settings } from '@/lib/domain/settings';

const CREATED_AT = '2027-02-01T12:00:00.000Z';

export const LIFETIME_ENTITLEMENT: Entitlement = {
  premium: true,
  productType: 'lifetime',
  checkedAt: CREATED_AT,
};

export interface DatasetOverrides extends Partial<RecordLists> {
  settings?: Partial<Settings>;
  device?: Partial<DeviceState>;
}

export function buildDataset({ settings, device, ...lists }: DatasetOverrides = {}): Dataset {
  return createDataset(
    { ...lists, settings: { ...createDefaultSettings('USD'), ...settings } },
    { biometricEnabled: false, ...device },
  );
}

/** A shift on Friday 5 February 2027, from 20:00 to 02:00. */
export function buildAppointment(overrides: Partial<Appointment> = {}): Appointment {
  return {
    id: 'appointment-1',
    type: 'shift',
    startAt: '2027-02-05T20:00',
    endAt: '2027-02-06T02:00',
    note: '',
    status: 'planned',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Every Monday from 1 February 2027. */
export function buildRepeatRule(overrides: Partial<RepeatRule> = {}): RepeatRule {
  return { id: 'rule-1', weekdays: [1], startDate: '2027-02-01', exceptions: [], ...overrides };
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { id: 'client-1', name: 'Kenta Mori', drinks: [], topics: [], createdAt: CREATED_AT, ...overrides };
}

export function buildClients(clientCount: number): Client[] {
  return Array.from({ length: clientCount }, (_, index) =>
    buildClient({ id: `client-${index + 1}`, name: `Client ${index + 1}` }),
  );
}

export function buildMemo(overrides: Partial<Memo> = {}): Memo {
  return {
    id: 'memo-1',
    clientId: 'client-1',
    at: CREATED_AT,
    text: 'Prefers the corner table',
    ...overrides,
  };
}

export function buildVisit(overrides: Partial<Visit> = {}): Visit {
  return { id: 'visit-1', clientId: 'client-1', at: '2027-02-01T20:00', ...overrides };
}

export function buildVenue(overrides: Partial<Venue> = {}): Venue {
  return { id: 'venue-1', name: 'Club Lumen', colour: 'pink', archived: false, ...overrides };
}

export function buildEarningEntry(overrides: Partial<EarningEntry> = {}): EarningEntry {
  return {
    id: 'entry-1',
    date: '2027-02-04',
    kind: 'sales',
    amount: '250.00',
    note: '',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildDeduction(overrides: Partial<Deduction> = {}): Deduction {
  return { id: 'deduction-1', date: '2027-02-04', kind: 'tip_out', amount: '70.00', note: '', ...overrides };
}
