import { type ReactElement, useRef } from 'react';
import { ScrollView, View, type Text as NativeText } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { DialogRequest } from '@/hooks/overlay-store';
import { useFormatter } from '@/hooks/use-app-store';
import { useCloseLayer } from '@/hooks/use-overlays';

import { getEscapeProps } from './escape-props';
import { Scrim } from './scrim';
import { LayerTransition } from './layer-transition';

interface DialogProps {
  request: DialogRequest<unknown>;
  onAnswer: (value: unknown) => void;
}

export function Dialog({ request, onAnswer }: DialogProps): ReactElement {
  const { t } = useFormatter();
  const close = useCloseLayer();
  const progress = useSharedValue(0);
  const titleRef = useRef<NativeText>(null);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.95 + 0.05 * progress.get() }],
  }));
  const { title, message, choices, cancelLabel = t('common.cancel') } = request;

  function submitAnswer(value: unknown): void {
    close();
    onAnswer(value);
  }
  const cancelDialog = (): void => submitAnswer(undefined);

  const neutralVariant = choices.length === 1 ? 'primary' : 'secondary';
  return (
    <View className="flex-1 items-center justify-center px-6 py-16">
      <LayerTransition progress={progress} titleRef={titleRef} onBack={cancelDialog} />
      <Scrim progress={progress} onPress={cancelDialog} />
      <Animated.View style={[{ width: '100%', maxWidth: 360, flexShrink: 1 }, animatedStyle]}>
        <View
          role="alertdialog"
          aria-modal
          aria-label={title}
          {...getEscapeProps(cancelDialog)}
          className="shrink rounded-sheet border border-border bg-surface"
        >
          <ScrollView contentContainerClassName="gap-2 px-5 pb-3 pt-5">
            <Text ref={titleRef} role="heading" variant="title">
              {title}
            </Text>
            {message ? <Text color="muted">{message}</Text> : null}
            <View className="mt-2 gap-2">
              {choices.map(({ value, label, isDestructive }) => (
                <Button
                  key={label}
                  label={label}
                  size="inline"
                  variant={isDestructive ? 'destructive' : neutralVariant}
                  onPress={() => submitAnswer(value)}
                />
              ))}
              <Button label={cancelLabel} size="inline" variant="quiet" onPress={cancelDialog} />
            </View>
          </ScrollView>
        </View>
      </Animated.View>
    </View>
  );
}
