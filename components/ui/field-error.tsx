import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-app-store';
import { translateIssue } from '@/lib/format/translate';

import { Icon } from './icon';
import { Text } from './text';

/** `issue` is the message of a schema issue. Renders nothing without one. */
export function FieldError({ issue }: { issue: string | undefined }): ReactElement | null {
  const { t } = useFormatter();
  const message = issue && translateIssue(t, issue);
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle-outline" size={17} color="error" />
      <Text variant="detail" color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
