import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/use-app-store';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput } from './text-input';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactElement {
  const { t } = useFormatter();
  return (
    <View className="min-h-[46px] flex-row items-center rounded-tile border border-border bg-surface pl-3">
      <Icon name="magnify" color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 px-2 text-[15px]"
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
