import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppState, useFormatter } from '@/hooks/use-app-store';

import { DiscreetToggle } from './discreet-toggle';
import { ReadFailureNotice } from './read-failure-notice';
import { Backdrop } from './ui/brand';
import { FormScrollView } from './ui/form-scroll-view';
import { IconButton } from './ui/icon-button';
import { Text } from './ui/text';

interface ScreenProps {
  title: string;
  /** A tab has a large title and no Back button. */
  isTab?: boolean;
  /** Header buttons, drawn before the discreet toggle. */
  actions?: ReactNode;
  /** For content that is its own list, which then supplies the gutter with `LIST_CONTENT_STYLE`. */
  hasOwnList?: boolean;
  /** Stays above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export const LIST_CONTENT_STYLE = { paddingHorizontal: 18, paddingBottom: 24 };

export function Screen({ title, isTab, actions, hasOwnList, footer, children }: ScreenProps): ReactElement {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const hasUnreadData = useAppState((state) => state.loadStatus === 'failed');
  // The tab bar already clears the home indicator.
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      <Backdrop />
      <View
        className="w-full max-w-content flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
      >
        <View className="flex-row items-center px-3.5 pb-2 pt-1.5">
          {!isTab && <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />}
          <Text
            role="heading"
            variant={isTab ? 'screenTitle' : 'title'}
            numberOfLines={1}
            adjustsFontSizeToFit
            className={isTab ? 'flex-1 px-1' : 'flex-1 px-2'}
          >
            {title}
          </Text>
          {actions}
          <DiscreetToggle />
        </View>
        {isTab && hasUnreadData && <ReadFailureNotice />}
        {hasOwnList ? (
          <View className="flex-1">{children}</View>
        ) : (
          <FormScrollView contentClassName="gap-3 px-gutter pb-6">{children}</FormScrollView>
        )}
        {footer ? <View className="gap-1 px-gutter pb-3 pt-2">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
