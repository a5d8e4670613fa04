import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAppStore, useFormatter } from '@/hooks/use-app-store';

import { Button } from './ui/button';
import { Notice } from './ui/notice';

export function ReadFailureNotice(): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const { t } = useFormatter();
  return (
    <View className="px-gutter pb-3">
      <Notice tone="error" title={t('storage.readFailedTitle')} message={t('storage.readFailedMessage')}>
        <Button size="inline" label={t('common.retry')} onPress={store.load} />
        <Button
          size="inline"
          variant="secondary"
          label={t('storage.restore')}
          onPress={() => navigation.navigate('BackupImport')}
        />
      </Notice>
    </View>
  );
}
