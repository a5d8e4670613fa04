import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { LogoMark } from '@/components/logo-mark';
import { StandalonePage } from '@/components/standalone-page';
import { BrandGradient } from '@/components/ui/brand';
import { Icon, type IconName, IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

import { StepIndicator, type StepProgress } from './step-indicator';

/** The leaves of the app icon, which is the same in every theme. */
const ICON_LEAF_COLOR = '#C8E8A9';

interface HeroPageProps {
  /** Replaces the logo. */
  icon?: IconName;
  title: string;
  subtitle: string;
  progress: StepProgress;
  points: { icon: IconName; title: string; detail: string }[];
  /** The step's buttons. */
  children: ReactNode;
}

/** An onboarding step: a heading on the brand gradient, above a card of points and buttons. */
export function HeroPage({ icon, title, subtitle, progress, points, children }: HeroPageProps): ReactElement {
  const isShort = useIsShortWindow();
  const tileSize = isShort ? 64 : 116;
  useAnnouncement(title);
  return (
    <StandalonePage background={<BrandGradient />}>
      <StatusBar style="light" />
      <ScrollView contentContainerClassName="grow px-gutter pb-3">
        <View className={clsx('grow items-center justify-center', isShort ? 'gap-1.5 py-3' : 'gap-3 py-6')}>
          <View
            className="items-center justify-center overflow-hidden"
            style={{ width: tileSize, height: tileSize, borderRadius: tileSize * 0.28 }}
          >
            <View className="absolute inset-0 bg-onBrand opacity-[0.12]" />
            {icon ? (
              <Icon name={icon} size={tileSize * 0.5} color="onBrand" />
            ) : (
              <LogoMark size={tileSize * 0.72} color={ICON_LEAF_COLOR} />
            )}
          </View>
          <Text
            role="heading"
            variant={isShort ? 'screenTitle' : 'hero'}
            color="onBrand"
            className="text-center"
          >
            {title}
          </Text>
          <Text color="onBrand" className="mb-1.5 text-center">
            {subtitle}
          </Text>
          <StepIndicator isOnBrand {...progress} />
        </View>
        <View
          className={clsx(
            'rounded-sheet bg-surface',
            isShort ? 'gap-3 px-4 pb-1 pt-4' : 'gap-4 px-5 pb-2 pt-5',
          )}
        >
          {points.map((point) => (
            <View key={point.icon} className="flex-row items-center gap-3">
              <IconTile name={point.icon} size={isShort ? 36 : 44} />
              <View className="flex-1">
                <Text variant="rowTitle">{point.title}</Text>
                <Text variant="detail" color="muted">
                  {point.detail}
                </Text>
              </View>
            </View>
          ))}
          <View className="mt-1 gap-1">{children}</View>
        </View>
      </ScrollView>
    </StandalonePage>
  );
}
