import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DiscreetToggle } from '@/components/discreet-toggle';
import { BrandGradient } from '@/components/ui/brand';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text, type TextProps } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import { useIsLocked } from '@/hooks/use-lock';
import { useCloseLayer } from '@/hooks/use-overlays';

/** The header does not scroll, so larger text would leave a small phone no room for the plans. */
const MAX_FONT_SCALE = 1.4;

interface PaywallHeaderProps {
  title: string;
  message: string;
  titleRef: TextProps['ref'];
}

export function PaywallHeader({ title, message, titleRef }: PaywallHeaderProps): ReactElement {
  const { t } = useFormatter();
  const insets = useSafeAreaInsets();
  const isLocked = useIsLocked();
  const close = useCloseLayer();
  const textProps = {
    color: 'onBrand',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    className: 'text-center',
  } as const;
  return (
    <View style={{ paddingTop: insets.top }}>
      {!isLocked && <StatusBar style="light" />}
      <BrandGradient />
      <View className="w-full max-w-content gap-1 self-center px-3.5 pb-4 pt-1.5">
        <View className="flex-row items-center justify-between">
          <IconButton icon="close" variant="onBrand" label={t('common.close')} onPress={close} />
          <Icon name="crown" size={42} color="gold" />
          <DiscreetToggle variant="onBrand" />
        </View>
        <Text ref={titleRef} role="heading" variant="screenTitle" {...textProps}>
          {title}
        </Text>
        <Text {...textProps}>{message}</Text>
      </View>
    </View>
  );
}
