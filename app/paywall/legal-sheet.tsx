import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/ui/text';
import { FREE_CLIENT_LIMIT, FREE_VENUE_LIMIT } from '@/constants/limits';
import type { SheetParams } from '@/constants/routes';
import { useFormatter } from '@/hooks/use-app-store';

export function LegalSheet({ document }: SheetParams['Legal']): ReactElement {
  const { t } = useFormatter();
  const sections: Record<string, { title: string; body: string }> = t(`legal.${document}.sections`, {
    returnObjects: true,
    clientLimit: FREE_CLIENT_LIMIT,
    venueLimit: FREE_VENUE_LIMIT,
  });
  return (
    <Sheet title={t(`legal.${document}.title`)}>
      {Object.values(sections).map(({ title, body }) => (
        <View key={title} className="gap-1 pb-1">
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text color="muted">{body}</Text>
        </View>
      ))}
    </Sheet>
  );
}
