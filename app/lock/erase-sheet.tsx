import type { ReactElement } from 'react';

import { Sheet } from '@/components/overlays/sheet';
import { useFormatter } from '@/hooks/use-app-store';

import { EraseForm } from './erase-form';

export function EraseSheet(): ReactElement {
  const { t } = useFormatter();
  return (
    <EraseForm>
      {(fields, button) => (
        <Sheet title={t('erase.title')} footer={button}>
          {fields}
        </Sheet>
      )}
    </EraseForm>
  );
}
