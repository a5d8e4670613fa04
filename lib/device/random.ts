import { getRandomValues, randomUUID } from 'expo-crypto';

import type { Random } from '@/lib/services/system';

export const deviceRandom: Random = {
  createId: () => randomUUID(),
  // `getRandomBytes` can fall back to Math.random in a development build.
  createBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
