import type { z } from 'zod';

import { type Change, type ChangeContext, putRecord } from './change';
import { listRecords } from './collection';
import type { Dataset } from './dataset';
import { noteSchema } from './field-schemas';
import { groupByKey } from './group-by-key';
import { type Client, clientSchema } from './records';
import { normalizeSearchText } from './search-text';

/** One row of a spreadsheet. `notes` becomes the client's first memo. */
export const importedClientSchema = clientSchema
  .pick({
    name: true,
    phoneticName: true,
    birthday: true,
    phoneNumber: true,
    drinks: true,
    topics: true,
    warningNote: true,
  })
  .extend({ notes: noteSchema.optional() });
export type ImportedClient = z.infer<typeof importedClientSchema>;

type Identity = Pick<Client, 'name' | 'birthday' | 'phoneNumber'>;

/** Enough digits to tell numbers apart, and few enough to ignore a country code or a trunk prefix. */
const COMPARED_DIGIT_COUNT = 8;

function getNameKey({ name }: Identity): string {
  return normalizeSearchText(name).replace(/\s/g, '');
}

function getPhoneKey({ phoneNumber = '' }: Identity): string {
  return phoneNumber.normalize('NFKC').replace(/\D/g, '').slice(-COMPARED_DIGIT_COUNT);
}

function getBirthdayKey({ birthday }: Identity): string {
  return birthday ? `${birthday.month}-${birthday.day}` : '';
}

/** Two people with one name differ when both have a phone number, or both a birthday, and these differ. */
function isDifferentPerson(first: Identity, second: Identity): boolean {
  return [getPhoneKey, getBirthdayKey].some((getKey) => {
    const [firstKey, secondKey] = [getKey(first), getKey(second)];
    return firstKey !== '' && secondKey !== '' && firstKey !== secondKey;
  });
}

/**
 * A duplicate is a stored client, or a repetition of an earlier row. Rows that share a name but differ in any
 * other cell are all new, because skipping one would lose what it says.
 */
export function separateDuplicates(
  dataset: Dataset,
  rows: ImportedClient[],
): { newClients: ImportedClient[]; duplicates: ImportedClient[] } {
  const storedByName = groupByKey<Client>(listRecords(dataset.clients), getNameKey);

  const rowKeys = new Set<string>();
  const newClients: ImportedClient[] = [];
  const duplicates: ImportedClient[] = [];
  for (const row of rows) {
    const nameKey = getNameKey(row);
    const rowKey = JSON.stringify({ ...row, name: nameKey });
    const isStored = storedByName.get(nameKey)?.some((client) => !isDifferentPerson(client, row));
    (isStored || rowKeys.has(rowKey) ? duplicates : newClients).push(row);
    rowKeys.add(rowKey);
  }
  return { newClients, duplicates };
}

/** Creates a client, and a memo where there are notes, for each of `rows` that is no duplicate. */
export function createImportChange(
  dataset: Dataset,
  rows: ImportedClient[],
  { now, createId }: ChangeContext,
): Change {
  const createdAt = now.toISOString();
  return separateDuplicates(dataset, rows).newClients.flatMap(({ notes, ...fields }) => {
    const clientId = createId();
    const putClient = putRecord('clients', { ...fields, id: clientId, createdAt });
    if (!notes) return [putClient];
    return [putClient, putRecord('memos', { id: createId(), clientId, at: createdAt, text: notes })];
  });
}
