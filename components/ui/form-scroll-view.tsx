import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

const FIELD_MARGIN = 16;

/** Receives the field that gains focus, or null when it loses it. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

interface FormScrollViewProps {
  contentClassName: string;
  children: ReactNode;
}

/** Scrolls the focused field back into view when the keyboard shrinks the viewport. */
export function FormScrollView({ contentClassName, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const scrollOffsetRef = useRef(0);
  const viewportHeightRef = useRef(Infinity);

  // The focus event and the layout event that follows the keyboard can arrive in either order.
  const revealField = useCallback((field: View | null) => {
    focusedFieldRef.current = field;
    if (!contentRef.current) return;
    field?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = top + height + FIELD_MARGIN - viewportHeightRef.current;
      if (requiredOffset > scrollOffsetRef.current) scrollViewRef.current?.scrollTo({ y: requiredOffset });
    });
  }, []);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportHeightRef.current = nativeEvent.layout.height;
    revealField(focusedFieldRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={100}
    >
      <View ref={contentRef} collapsable={false} className={contentClassName}>
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
