import { shallow } from 'zustand/vanilla/shallow';

import type { AppStore } from './app-store';

/** Keeps `now` and `deviceLocale` current. Returns the function that stops it. */
export function startSystemSync({ state, services }: AppStore): () => void {
  const { clock, errorLog, lifecycle, localization } = services;
  const updateNow = (): void => state.setState({ now: clock.getNow() });

  function updateLocale(): void {
    const previous = state.getState().deviceLocale;
    const deviceLocale = localization.getLocale();
    if (!shallow(previous, deviceLocale)) state.setState({ deviceLocale });
    // Hermes caches the time zone offset for the life of the runtime.
    if (deviceLocale.timeZone !== previous.timeZone) lifecycle.restart().catch(errorLog.record);
  }

  const unsubscribeFromClock = clock.subscribe(updateNow);
  const unsubscribeFromLifecycle = lifecycle.subscribe((lifecycleState) => {
    if (lifecycleState !== 'active') return;
    updateNow();
    updateLocale();
  });
  return () => {
    unsubscribeFromClock();
    unsubscribeFromLifecycle();
  };
}
