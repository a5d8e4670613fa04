import { clsx } from 'clsx';
import { memo, type ReactElement, type Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useColorStyles } from '@/hooks/use-color-styles';

const VARIANT_CLASSES = {
  hero: 'text-[32px] font-extrabold leading-[40px] tracking-[-0.6px]',
  screenTitle: 'text-[24px] font-bold leading-[30px] tracking-[-0.4px]',
  figure: 'text-[22px] font-extrabold leading-[28px] tracking-[-0.3px]',
  title: 'text-[17px] font-bold leading-[22px]',
  rowTitle: 'text-[15px] font-semibold leading-[20px]',
  body: 'text-[15px] leading-[21px]',
  detail: 'text-[13px] leading-[18px]',
  detailStrong: 'text-[13px] font-semibold leading-[18px]',
  caption: 'text-[12px] leading-[16px]',
  sectionLabel: 'text-[12px] font-bold uppercase leading-[16px] tracking-[0.8px]',
  badge: 'text-[11px] font-semibold leading-[15px]',
};

const MAX_FONT_SCALE = 2;
const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  /** iOS fits text by scaling only its font, so a fixed line height that rounding cuts shrinks it to 4 points. */
  fitted: { lineHeight: undefined },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  /** Gives all digits one width, for times and amounts. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

export const Text = memo(function Text({
  variant = 'body',
  color = 'foreground',
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  // NativeWind can append the classes to the style array, so a cached array would grow with each render.
  'use no memo';
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[
        colorStyles[color],
        isTabular && styles.tabular,
        props.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...props}
    />
  );
});
