import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionLabelProps {
  title: string;
  trailing?: ReactNode;
}

export function SectionLabel({ title, trailing }: SectionLabelProps): ReactElement {
  return (
    <View className="min-h-6 flex-row items-center gap-2">
      <View className="h-3.5 w-[3px] rounded-full bg-primary" />
      <Text role="heading" variant="sectionLabel" color="muted" className="flex-1">
        {title}
      </Text>
      {trailing}
    </View>
  );
}

export function Section({
  children,
  ...labelProps
}: SectionLabelProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}
