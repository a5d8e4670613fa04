import type { ViewProps } from 'react-native';

/**
 * Makes a view handle VoiceOver's escape gesture. The gesture travels up the native hierarchy from the focused
 * element, and view flattening would otherwise move the children out of the view that has the handler.
 */
export function getEscapeProps(onEscape: () => void): ViewProps {
  return { collapsable: false, onAccessibilityEscape: onEscape };
}
