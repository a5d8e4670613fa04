import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { HUE_NAMES, type HueName } from '@/constants/appearance';
import { useFormatter } from '@/hooks/use-app-store';
import { useTheme } from '@/hooks/use-theme';

interface HuePickerProps {
  value: HueName;
  onChange: (hue: HueName) => void;
}

export function HuePicker({ value, onChange }: HuePickerProps): ReactElement {
  const { t } = useFormatter();
  const { colors } = useTheme();
  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="detailStrong" color="muted">
        {t('venues.colour')}
      </Text>
      <View role="radiogroup" aria-label={t('venues.colour')} className="flex-row flex-wrap">
        {HUE_NAMES.map((hue) => (
          <Touchable
            key={hue}
            role="radio"
            aria-checked={hue === value}
            label={t(`venues.hues.${hue}`)}
            onPress={() => onChange(hue)}
            className="h-12 w-[14.28%] min-w-11 items-center justify-center"
          >
            <View
              className="h-11 w-11 rounded-full border-2 p-[3px]"
              style={{ borderColor: hue === value ? colors[hue] : 'transparent' }}
            >
              <View
                className="flex-1 items-center justify-center rounded-full"
                style={{ backgroundColor: colors[hue] }}
              >
                {hue === value && <Icon name="check" color="surface" />}
              </View>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
