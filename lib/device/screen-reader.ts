import { AccessibilityInfo, type HostInstance } from 'react-native';

import type { ScreenReader } from '@/lib/services/system';

export const deviceScreenReader: ScreenReader = {
  // Without `queue`, VoiceOver drops an announcement that arrives while it reads the pressed control.
  announce: (message) => AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view as HostInstance, 'focus'),
};
