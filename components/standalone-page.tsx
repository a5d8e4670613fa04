import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from './ui/brand';

interface StandalonePageProps {
  background?: ReactNode;
  children: ReactNode;
}

/** An opaque page outside the navigator, clear of the system bars and the keyboard. It shows nothing private. */
export function StandalonePage({ background, children }: StandalonePageProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      {background ?? <Backdrop />}
      <View
        className="w-full max-w-[480px] flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}
