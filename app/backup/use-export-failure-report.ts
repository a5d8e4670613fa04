import { useFormatter } from '@/hooks/use-app-store';
import { useOverlays } from '@/hooks/use-overlays';
import { MAX_BACKUP_MEGABYTES } from '@/lib/backup/format';

/** Returns the function that tells the user why a backup or CSV file was not made. */
export function useExportFailureReport(): (
  reason: 'unreadData' | 'tooLarge' | 'premiumRequired' | 'failed',
) => void {
  const { t } = useFormatter();
  const overlays = useOverlays();
  return (reason) =>
    reason === 'premiumRequired'
      ? overlays.openSheet('Paywall', { reason: 'csv' })
      : overlays.showToast({
          message: t(`backup.exportErrors.${reason}`, { size: MAX_BACKUP_MEGABYTES }),
          isError: true,
        });
}
