import { z } from 'zod';

import type { Collection } from './collection';
import { noteSchema } from './field-schemas';
import type { Memo } from './records';
import { listByReference } from './references';
import { sortByKey } from './sort-by-key';

export const memoFormSchema = z.object({ text: noteSchema.min(1, 'clients.validation.memoRequired') });
export type MemoFormValues = z.infer<typeof memoFormSchema>;

/** Lists a client's memos, newest first. */
export function listMemos(memos: Collection<Memo>, clientId: string): Memo[] {
  return sortByKey(listByReference(memos, 'clientId', clientId), ({ at }) => -Date.parse(at));
}
