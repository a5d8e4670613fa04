import { getNextBirthday } from './birthdays';
import { type Collection, listRecords, memoizeByIdentity } from './collection';
import { getContactBaseline, isContactOverdue } from './contact';
import type { Client } from './records';
import { normalizeSearchText } from './search-text';
import { sortByKey } from './sort-by-key';

export const CLIENT_VIEWS = ['recent', 'alphabetical', 'toContact', 'birthdays'] as const;
export type ClientView = (typeof CLIENT_VIEWS)[number];

interface ClientViewContext {
  today: string;
  noContactDays: number;
}

const VOICING_MARKS = /[\u3099\u309a]/g;

/** A Japanese dictionary orders voiced kana with their unvoiced forms, so the key has no voicing marks. */
const getNameSortKey = memoizeByIdentity((client: Client) => {
  const reading = normalizeSearchText(client.phoneticName ?? client.name);
  return `${reading.normalize('NFD').replace(VOICING_MARKS, '')}\n${client.id}`;
});

const listByName = memoizeByIdentity((clients: Collection<Client>) =>
  sortByKey(listRecords(clients), getNameSortKey),
);

const getBaselineTime = memoizeByIdentity((client: Client) => Date.parse(getContactBaseline(client)));

/** Lists the most recently contacted or created clients first. */
export const listRecentClients = memoizeByIdentity((clients: Collection<Client>): readonly Client[] =>
  sortByKey(listByName(clients), (client) => -getBaselineTime(client)),
);

/** Lists the clients of `view`. `toContact` starts with the longest overdue, `birthdays` with the nearest. */
export function listClientsInView(
  clients: Collection<Client>,
  view: ClientView,
  { today, noContactDays }: ClientViewContext,
): readonly Client[] {
  switch (view) {
    case 'recent':
      return listRecentClients(clients);
    case 'alphabetical':
      return listByName(clients);
    case 'toContact':
      return listRecentClients(clients)
        .filter((client) => isContactOverdue(client, today, noContactDays))
        .reverse();
    case 'birthdays':
      return sortByKey(
        listByName(clients).filter((client) => client.birthday),
        ({ birthday }) => (birthday ? getNextBirthday(birthday, today) : ''),
      );
  }
}
