import { type Collection, createIndex, memoizeByIdentity } from './collection';
import type { Client } from './records';
import { normalizeSearchText } from './search-text';

const MAX_SUGGESTION_COUNT = 6;

interface Drink {
  label: string;
  searchText: string;
}

const getNameKey = memoizeByIdentity((client: Client) => normalizeSearchText(client.name));
const listByNameKey = createIndex(getNameKey);

/** Tells whether a client other than `ownId` has `name`, compared as search compares text. */
export function isDuplicateName(clients: Collection<Client>, name: string, ownId?: string): boolean {
  return listByNameKey(clients, normalizeSearchText(name)).some((client) => client.id !== ownId);
}

const listOwnDrinks = memoizeByIdentity((client: Client): Drink[] =>
  client.drinks.map((label) => ({ label, searchText: normalizeSearchText(label) })),
);

const listDrinksByPopularity = memoizeByIdentity((clients: Collection<Client>): Drink[] => {
  const countedDrinks = new Map<string, Drink & { clientCount: number }>();
  for (const drink of clients.flat().flatMap(listOwnDrinks)) {
    const countedDrink = countedDrinks.get(drink.searchText);
    if (countedDrink) countedDrink.clientCount++;
    else countedDrinks.set(drink.searchText, { ...drink, clientCount: 1 });
  }
  return [...countedDrinks.values()].sort(
    (first, second) =>
      second.clientCount - first.clientCount || (first.searchText < second.searchText ? -1 : 1),
  );
});

/** Lists the most common drinks that contain `draft` and are not among `chosenDrinks`. */
export function listDrinkSuggestions(
  clients: Collection<Client>,
  draft: string,
  chosenDrinks: readonly string[],
): string[] {
  const draftText = normalizeSearchText(draft);
  const chosenTexts = new Set(chosenDrinks.map(normalizeSearchText));
  return listDrinksByPopularity(clients)
    .filter(({ searchText }) => searchText.includes(draftText) && !chosenTexts.has(searchText))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ label }) => label);
}
