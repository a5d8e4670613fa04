import { MINUTE_MS } from '@/lib/domain/dates';
import type { Clock } from '@/lib/services/system';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    let timer: ReturnType<typeof setTimeout>;
    // Each delay is measured anew, since an interval would drift from the minute while the app is suspended.
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  },
};
