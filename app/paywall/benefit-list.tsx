import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';

const BENEFITS = [
  { name: 'limits', icon: 'account-multiple-plus-outline' },
  { name: 'analytics', icon: 'chart-bar' },
  { name: 'themes', icon: 'palette-outline' },
  { name: 'csv', icon: 'file-table-outline' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="gap-2 pb-1">
      {BENEFITS.map(({ name, icon }) => (
        <View key={name} accessible className="flex-row items-center gap-3">
          <IconTile name={icon} />
          <View className="flex-1">
            <Text variant="rowTitle">{t(`paywall.benefits.${name}.title`)}</Text>
            <Text variant="detail" color="muted">
              {t(`paywall.benefits.${name}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
