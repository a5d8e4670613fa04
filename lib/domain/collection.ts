import { groupByKey } from './group-by-key';

/**
 * An immutable set of records, split into shards by id. A change copies only the shards that it touches, so
 * storage writes only those, and whatever is memoized per shard stays valid for all the others.
 */
export type Collection<Item> = readonly Shard<Item>[];
export type Shard<Item> = readonly Item[];

export interface Identified {
  id: string;
}

/** Part of the storage format, as is `getShardIndex`. */
const SHARD_COUNT = 64;

function getShardIndex(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index++) {
    hash = (hash * 31 + id.charCodeAt(index)) % 65_521;
  }
  return hash % SHARD_COUNT;
}

export function createCollection<Item extends Identified>(records: readonly Item[]): Collection<Item> {
  const shards = Array.from({ length: SHARD_COUNT }, (): Item[] => []);
  for (const record of records) shards[getShardIndex(record.id)].push(record);
  return shards;
}

/** Caches the result of `calculate` for as long as its immutable argument is in use. */
export function memoizeByIdentity<Input extends object, Output>(
  calculate: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    if (!cache.has(input)) cache.set(input, calculate(input));
    return cache.get(input) as Output;
  };
}

/** Returns the records in no particular order. */
export function listRecords<Item>(collection: Collection<Item>): Item[] {
  return ([] as Item[]).concat(...collection);
}

export function countRecords(collection: Collection<unknown>): number {
  return collection.reduce((count, shard) => count + shard.length, 0);
}

export function findRecord<Item extends Identified>(
  collection: Collection<Item>,
  id: string | undefined,
): Item | undefined {
  return id === undefined ? undefined : collection[getShardIndex(id)].find((record) => record.id === id);
}

/** Returns `collection` with `record` stored under `id`, or with `id` removed when `record` is undefined. */
export function replaceRecord<Item extends Identified>(
  collection: Collection<Item>,
  id: string,
  record: Item | undefined,
): Collection<Item> {
  const shardIndex = getShardIndex(id);
  const otherRecords = collection[shardIndex].filter((other) => other.id !== id);
  const shard = record === undefined ? otherRecords : [...otherRecords, record];
  return collection.map((current, index) => (index === shardIndex ? shard : current));
}

/**
 * Returns a look-up of the records for which `getKey` gives a key, in no particular order. Create an index
 * once, at module level: after a change it regroups only the changed shards.
 */
export function createIndex<Item>(
  getKey: (record: Item) => string | undefined,
): (collection: Collection<Item>, key: string) => Item[] {
  const groupShard = memoizeByIdentity((shard: Shard<Item>) => groupByKey(shard, getKey));
  return (collection, key) => listRecords(collection.map((shard) => groupShard(shard).get(key) ?? []));
}
