import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

/** Fills its parent with the theme's gradient. Text on it uses the `onBrand` colour. */
export function BrandGradient(): ReactElement {
  const { gradient } = useTheme();
  return (
    <LinearGradient
      colors={gradient}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with the background colour and two faint circles. */
export const Backdrop = memo(function Backdrop(): ReactElement {
  return (
    <View className="absolute inset-0 overflow-hidden bg-background">
      <View className="absolute -left-[158px] -top-[170px] h-[380px] w-[380px] rounded-full bg-primary opacity-[0.08]" />
      <View className="absolute -bottom-[70px] -right-[190px] h-[340px] w-[340px] rounded-full bg-accent opacity-[0.08]" />
    </View>
  );
});
