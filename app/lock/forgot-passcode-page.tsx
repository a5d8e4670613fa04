import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StandalonePage } from '@/components/standalone-page';
import { Card } from '@/components/ui/card';
import { FormScrollView } from '@/components/ui/form-scroll-view';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-app-store';

import { EraseForm } from './erase-form';

export function ForgotPasscodePage({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useFormatter();
  return (
    <EraseForm>
      {(fields, button) => (
        <StandalonePage>
          <View className="flex-row items-center px-3.5 pb-2 pt-1.5">
            <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
            <Text role="heading" variant="title" className="flex-1 px-2">
              {t('erase.title')}
            </Text>
          </View>
          <FormScrollView contentClassName="gap-3 px-gutter pb-3">
            <Text>{t('lock.noRecovery')}</Text>
            <Card className="gap-3">{fields}</Card>
          </FormScrollView>
          <View className="gap-2 px-gutter pb-3 pt-2">{button}</View>
        </StandalonePage>
      )}
    </EraseForm>
  );
}
