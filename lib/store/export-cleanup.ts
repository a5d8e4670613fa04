import type { AppStore } from './app-store';

/** Deletes the files that the previous run left in the cache. A CSV export among them is not encrypted. */
export function startExportCleanup({ services }: AppStore): void {
  services.files.removeExports().catch(services.errorLog.record);
}
