import { BackHandler } from 'react-native';

import type { BackButton } from '@/lib/services/system';

export const deviceBackButton: BackButton = {
  subscribe(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handler);
    return () => subscription.remove();
  },
};
