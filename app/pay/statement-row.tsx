import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { HueName } from '@/constants/appearance';
import { useFormatter } from '@/hooks/use-app-store';

interface StatementRowProps {
  icon: IconName;
  hue: HueName;
  title: string;
  subtitle?: string;
  /** In hundredths. */
  amount: number;
  onPress?: () => void;
}

export function StatementRow({ amount, hue, ...row }: StatementRowProps): ReactElement {
  const amountText = useFormatter().formatAmount(amount);
  return (
    <ListRow
      {...row}
      iconColor={hue}
      accessibilityLabel={[row.title, row.subtitle, amountText].filter(Boolean).join(', ')}
      trailing={
        <Text variant="rowTitle" isTabular className="max-w-[50%] text-right">
          {amountText}
        </Text>
      }
    />
  );
}
