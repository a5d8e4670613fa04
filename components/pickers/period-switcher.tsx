import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useChangeAnnouncement } from '@/hooks/use-announcement';

interface PeriodSwitcherProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (step: -1 | 1) => void;
  titleButton?: { label: string; onPress: () => void };
}

/** A title between a previous and a next button. */
export function PeriodSwitcher({
  title,
  previousLabel,
  nextLabel,
  onStep,
  titleButton,
}: PeriodSwitcherProps): ReactElement {
  useChangeAnnouncement(title);
  const titleText = (
    <Text variant="title" isTabular className="text-center">
      {title}
    </Text>
  );
  return (
    <View className="flex-row items-center">
      <IconButton icon="chevron-left" variant="plain" label={previousLabel} onPress={() => onStep(-1)} />
      {titleButton ? (
        <Touchable {...titleButton} className="min-h-11 flex-1 justify-center">
          {titleText}
        </Touchable>
      ) : (
        <View className="flex-1">{titleText}</View>
      )}
      <IconButton icon="chevron-right" variant="plain" label={nextLabel} onPress={() => onStep(1)} />
    </View>
  );
}
