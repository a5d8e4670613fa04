import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';
import type { Client } from '@/lib/domain/records';

import { DetailSection } from './detail-section';

interface PreferenceSectionsProps {
  client: Client;
  onEdit: () => void;
}

/** The client's favourite drinks and the topics to raise. */
export function PreferenceSections({ client, onEdit }: PreferenceSectionsProps): ReactElement {
  const { t, formatPrivateText } = useFormatter();
  const addAction = { label: t('common.add'), onPress: onEdit };
  return (
    <>
      <DetailSection
        title={t('clients.drinks.title')}
        emptyMessage={t('clients.drinks.empty')}
        isEmpty={client.drinks.length === 0}
        action={{ ...addAction, accessibilityLabel: t('clients.drinks.add') }}
      >
        <View className="flex-row flex-wrap gap-2">
          {client.drinks.map((drink, index) => (
            <View
              key={index}
              className="max-w-full rounded-[17px] border border-border bg-surface px-3 py-[7px]"
            >
              <Text variant="detailStrong">{formatPrivateText(drink)}</Text>
            </View>
          ))}
        </View>
      </DetailSection>
      <DetailSection
        title={t('clients.topics.title')}
        emptyMessage={t('clients.topics.empty')}
        isEmpty={client.topics.length === 0}
        action={{ ...addAction, accessibilityLabel: t('clients.topics.add') }}
      >
        <ListCard>
          {client.topics.map((topic, index) => (
            <Text key={index} className="py-2.5">
              {formatPrivateText(topic)}
            </Text>
          ))}
        </ListCard>
      </DetailSection>
    </>
  );
}
