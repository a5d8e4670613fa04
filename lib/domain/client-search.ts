import { type Collection, memoizeByIdentity, type Shard } from './collection';
import { listMemos } from './memos';
import type { Client, Memo } from './records';
import { normalizeSearchText } from './search-text';

interface NoteMatch {
  kind: 'drink' | 'topic' | 'memo';
  /** The note on one line, starting shortly before the match. */
  excerpt: string;
}

/** Few enough characters to leave the match visible on one line of a small phone, also in Japanese. */
const EXCERPT_LEAD_LENGTH = 7;

/** Normalized text has no line break, so a term never matches across two joined values. */
const SEPARATOR = '\n';

function joinNormalized(texts: string[]): string {
  return texts.map(normalizeSearchText).join(SEPARATOR);
}

const getNameText = memoizeByIdentity((client: Client) =>
  joinNormalized([client.name, client.phoneticName ?? '']),
);
const getProfileText = memoizeByIdentity(
  (client: Client) => getNameText(client) + SEPARATOR + joinNormalized([...client.drinks, ...client.topics]),
);
const getMemoText = memoizeByIdentity((memo: Memo) => normalizeSearchText(memo.text));

const getMemoTextByClientId = memoizeByIdentity((memos: Collection<Memo>) => {
  const textByClientId = new Map<string, string>();
  for (const shard of memos) {
    for (const memo of shard) {
      const previousText = textByClientId.get(memo.clientId) ?? '';
      textByClientId.set(memo.clientId, previousText + SEPARATOR + getMemoText(memo));
    }
  }
  return textByClientId;
});

const indexClientShard = memoizeByIdentity((shard: Shard<Client>) => shard.forEach(getProfileText));
const indexMemoShard = memoizeByIdentity((shard: Shard<Memo>) => shard.forEach(getMemoText));

/**
 * Lists short steps that fill the search caches, so that a caller can spread the work over idle time.
 * A search gives the same result whether or not they have run.
 */
export function listSearchIndexSteps(clients: Collection<Client>, memos: Collection<Memo>): (() => void)[] {
  return [
    ...clients.map((shard) => () => indexClientShard(shard)),
    ...memos.map((shard) => () => indexMemoShard(shard)),
    () => getMemoTextByClientId(memos),
    // A look-up of any id builds the index of memos by client, which `findNoteMatch` reads.
    () => listMemos(memos, ''),
  ];
}

/**
 * Keeps the clients whose name, phonetic name, drinks, topics and memos together contain every one of the
 * normalized `terms`. Clients that match by name alone come first; otherwise the order is kept.
 */
export function searchClients(
  clients: readonly Client[],
  memos: Collection<Memo>,
  terms: readonly string[],
): readonly Client[] {
  if (terms.length === 0) return clients;
  const memoTextByClientId = getMemoTextByClientId(memos);
  const nameMatches: Client[] = [];
  const noteMatches: Client[] = [];
  for (const client of clients) {
    const nameText = getNameText(client);
    const profileText = getProfileText(client);
    const memoText = memoTextByClientId.get(client.id) ?? '';
    if (terms.every((term) => nameText.includes(term))) nameMatches.push(client);
    else if (terms.every((term) => profileText.includes(term) || memoText.includes(term)))
      noteMatches.push(client);
  }
  return nameMatches.concat(noteMatches);
}

/**
 * Returns the offset in `line` of an occurrence of the normalized `term`. Normalization changes lengths, so a
 * term that does not occur literally needs a binary search for the last offset after which it still occurs.
 */
function findMatchOffset(line: string, term: string): number {
  const literalOffset = line.toLowerCase().indexOf(term);
  if (literalOffset !== -1) return literalOffset;
  let low = 0;
  let high = line.length;
  while (high - low > 1) {
    const middle = Math.floor((low + high) / 2);
    if (normalizeSearchText(line.slice(middle)).includes(term)) low = middle;
    else high = middle;
  }
  return low;
}

function createExcerpt(text: string, term: string): string {
  const line = text.replace(/\s+/g, ' ');
  const matchOffset = findMatchOffset(line, term);
  const precedingCharacters = Array.from(line.slice(0, matchOffset));
  if (precedingCharacters.length <= EXCERPT_LEAD_LENGTH) return line;
  const lead = precedingCharacters.slice(-EXCERPT_LEAD_LENGTH).join('');
  const leadFromWordStart = lead.slice(lead.indexOf(' ') + 1);
  return `…${leadFromWordStart}${line.slice(matchOffset)}`;
}

/** Returns the note that explains why `client` matches `terms`, or undefined when the name explains it. */
export function findNoteMatch(
  client: Client,
  memos: Collection<Memo>,
  terms: readonly string[],
): NoteMatch | undefined {
  const term = terms.find((other) => !getNameText(client).includes(other));
  if (term === undefined) return undefined;

  if (getProfileText(client).includes(term)) {
    const hasTerm = (text: string): boolean => normalizeSearchText(text).includes(term);
    const drink = client.drinks.find(hasTerm);
    if (drink) return { kind: 'drink', excerpt: createExcerpt(drink, term) };
    const topic = client.topics.find(hasTerm);
    if (topic) return { kind: 'topic', excerpt: createExcerpt(topic, term) };
  }
  const memo = listMemos(memos, client.id).find((other) => getMemoText(other).includes(term));
  return memo && { kind: 'memo', excerpt: createExcerpt(memo.text, term) };
}
