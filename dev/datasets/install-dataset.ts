import type { ThemeName } from '@/constants/appearance';
import { createDataset, createDefaultSettings, createSnapshot, type Snapshot } from '@/lib/domain/dataset';
import { toLocalDate } from '@/lib/domain/dates';
import type { Services } from '@/lib/services/services';
import { writePasscode } from '@/lib/storage/passcode-hash';
import { createRepository } from '@/lib/storage/repository';

import { SAMPLE_PASSCODE } from '../development-values';
import { createLargeSnapshot } from './large-snapshot';
import { createSampleSnapshot } from './sample-snapshot';

interface DatasetOptions {
  dataset: string;
  seed: number;
  isPremium: boolean;
  theme: string | null;
}

export function createNamedSnapshot(name: string, seed: number, today: string, currency = 'USD'): Snapshot {
  switch (name) {
    case 'empty':
      return createSnapshot(createDataset({ settings: createDefaultSettings(currency) }));
    case 'sample':
      return createSampleSnapshot(today, currency);
    case 'tenth':
      return createLargeSnapshot(seed, today, 0.1);
    case 'large':
      return createLargeSnapshot(seed, today);
    default:
      throw new RangeError(`dataset must be empty, sample, tenth or large, received ${name}`);
  }
}

/** Replaces whatever is stored with an onboarded phone that `SAMPLE_PASSCODE` unlocks. */
export async function installDataset(
  services: Services,
  { dataset, seed, isPremium, theme }: DatasetOptions,
): Promise<void> {
  const now = services.clock.getNow();
  const snapshot = createNamedSnapshot(
    dataset,
    seed,
    toLocalDate(now),
    services.localization.getLocale().currency,
  );
  if (theme) snapshot.settings.theme = theme as ThemeName;
  const entitlement = isPremium
    ? ({ premium: true, productType: 'lifetime', checkedAt: now.toISOString() } as const)
    : undefined;

  const repository = createRepository(services.keyValueStorage, services.random);
  await repository.save(createDataset(snapshot, { biometricEnabled: false, entitlement }));
  await repository.removeUnusedShards();
  await services.secureStorage.remove('passcodeAttempts');
  await writePasscode(services, SAMPLE_PASSCODE);
}
