import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useChangeAnnouncement } from '@/hooks/use-announcement';
import { useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';
import { padTwoDigits } from '@/lib/domain/dates';

import { OptionGrid } from './option-grid';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const MINUTES_PER_DAY = 24 * 60;

interface TimePickerSheetProps {
  title: string;
  time: string;
  onSelect: (time: string) => void;
}

export function TimePickerSheet({ title, time, onSelect }: TimePickerSheetProps): ReactElement {
  const { t, formatHour, formatTime } = useFormatter();
  const close = useCloseLayer();
  const [minuteOfDay, setMinuteOfDay] = useState(Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const selectedTime = `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  useChangeAnnouncement(formatTime(selectedTime));
  const stepMinute = (step: number): void =>
    setMinuteOfDay((minuteOfDay + step + MINUTES_PER_DAY) % MINUTES_PER_DAY);

  function confirmTime(): void {
    onSelect(selectedTime);
    close();
  }

  return (
    <Sheet title={title} footer={<Button label={t('common.done')} onPress={confirmTime} />}>
      <View className="flex-row items-center justify-center gap-4">
        <IconButton icon="minus" label={t('picker.minuteEarlier')} onPress={() => stepMinute(-1)} />
        <Text variant="hero" isTabular className="shrink">
          {formatTime(selectedTime)}
        </Text>
        <IconButton icon="plus" label={t('picker.minuteLater')} onPress={() => stepMinute(1)} />
      </View>
      <View className="flex-row gap-3">
        <View className="flex-[2] gap-1">
          <Text variant="sectionLabel" color="muted" className="text-center">
            {t('picker.hour')}
          </Text>
          <OptionGrid
            columnCount={4}
            options={HOURS.map((value) => ({
              value,
              text: formatHour(value),
              label: t('picker.hourOption', { hour: formatHour(value) }),
            }))}
            value={hour}
            onChange={(value) => setMinuteOfDay(value * 60 + minute)}
          />
        </View>
        <View className="flex-1 gap-1">
          <Text variant="sectionLabel" color="muted" className="text-center">
            {t('picker.minute')}
          </Text>
          <OptionGrid
            columnCount={2}
            options={MINUTES.map((value) => ({
              value,
              text: `:${padTwoDigits(value)}`,
              label: t('picker.minuteOption', { minute: padTwoDigits(value) }),
            }))}
            value={minute}
            onChange={(value) => setMinuteOfDay(hour * 60 + value)}
          />
        </View>
      </View>
    </Sheet>
  );
}
