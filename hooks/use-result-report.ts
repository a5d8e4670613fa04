import type { AppStore, CommitResult, WriteResult } from '@/lib/store/app-store';
import { getFormatter } from '@/lib/store/formatter';

import type { Overlays } from './overlay-store';
import { useAppStore } from './use-app-store';
import { useOverlays } from './use-overlays';

interface ReportOptions {
  /** Shown in a toast on success, with Undo when `canUndo`. Must not contain a private value. */
  message?: string;
  canUndo?: boolean;
}

type ResultReporter = (result: CommitResult | WriteResult, options?: ReportOptions) => boolean;

function createResultReporter(store: AppStore, overlays: Overlays): ResultReporter {
  return function reportResult(result, { message, canUndo } = {}) {
    const { t } = getFormatter(store.state.getState());
    store.services.haptics.play(result.ok ? 'success' : 'error');

    if (!result.ok) {
      const { reason } = result;
      if (reason === 'clientLimit' || reason === 'venueLimit') overlays.openSheet('Paywall', { reason });
      else overlays.showToast({ message: t(`storage.${reason}`), isError: true });
      return false;
    }

    const undo = canUndo && 'undo' in result ? result.undo : undefined;
    const action = undo && {
      label: t('common.undo'),
      onPress: async () => reportResult(await undo(), { message: t('common.undone') }),
    };
    if (message) overlays.showToast({ message, action });
    return true;
  };
}

/**
 * Returns the function that tells the user how a write ended, and returns whether it succeeded.
 * A free limit opens the paywall; any other failure shows an error.
 */
export function useResultReport(): ResultReporter {
  const store = useAppStore();
  const overlays = useOverlays();
  return createResultReporter(store, overlays);
}
