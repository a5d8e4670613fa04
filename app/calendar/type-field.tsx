import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { APPOINTMENT_TYPE_STYLES } from '@/constants/appointment-types';
import { APPOINTMENT_TYPES } from '@/constants/record-kinds';
import { useAppStore, useFormatter } from '@/hooks/use-app-store';
import { listSuggestedTypes } from '@/lib/domain/appointment-defaults';

import type { DraftFieldProps } from './use-appointment-form';

/** Offers the recently used types, and all fourteen on request. */
export function TypeField({ draft, onChange }: DraftFieldProps): ReactElement {
  const store = useAppStore();
  const { t } = useFormatter();
  const [suggestedTypes] = useState(() => listSuggestedTypes(store.state.getState().dataset));
  const [isExpanded, setIsExpanded] = useState(false);
  const types = APPOINTMENT_TYPES.filter(
    (type) => isExpanded || type === draft.type || suggestedTypes.includes(type),
  );

  return (
    <View role="group" aria-label={t('calendar.editor.type')} className="-my-1 flex-row flex-wrap gap-x-2">
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`calendar.types.${type}`)}
          icon={APPOINTMENT_TYPE_STYLES[type].icon}
          iconColor={APPOINTMENT_TYPE_STYLES[type].hue}
          isSelected={type === draft.type}
          onPress={() => {
            onChange({ type });
            setIsExpanded(false);
          }}
        />
      ))}
      {!isExpanded && (
        <Chip
          label={t('calendar.editor.allTypes')}
          trailing={<Icon name="chevron-down" size={16} color="muted" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
