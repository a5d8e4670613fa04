import type { ReactElement, ReactNode } from 'react';

import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';

interface StatementSectionProps {
  title: string;
  /** In hundredths. */
  total: number;
  children: ReactNode;
}

export function StatementSection({ title, total, children }: StatementSectionProps): ReactElement {
  const { formatAmount } = useFormatter();
  return (
    <Section
      title={title}
      trailing={
        <Text variant="detailStrong" color="muted" isTabular>
          {formatAmount(total)}
        </Text>
      }
    >
      {children}
    </Section>
  );
}
