import { clsx } from 'clsx';
import { type ReactElement, type RefObject, useRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  /** What a screen reader says. */
  label: string;
  /** While a returned promise is pending, further presses are ignored, so a double tap acts once. */
  onPress: () => unknown;
}

let lastPressedRef: RefObject<View | null> | undefined;

/** Identifies the control that opened a sheet, so that the screen reader's focus can return to it. */
export function getLastPressedRef(): RefObject<View | null> | undefined {
  return lastPressedRef;
}

/** The base of every control. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  className,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const viewRef = useRef<View>(null);
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    lastPressedRef = viewRef;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    void result.finally(() => (isPendingRef.current = false));
  }

  return (
    <Pressable
      ref={viewRef}
      role={role}
      aria-label={label}
      disabled={disabled}
      className={clsx('active:opacity-60', disabled && 'opacity-40', className)}
      onPress={handlePress}
      {...props}
    />
  );
}
