import { Dimensions, Platform } from 'react-native';

let fontScale = 1;

// react-native-web always reports fontScale=1. This listener precedes those of the components, which receive the same
// event object.
if (Platform.OS === 'web') {
  Dimensions.addEventListener('change', (dimensions) => (dimensions.window.fontScale = fontScale));
}

/** Sets the `fontScale` that `useWindowDimensions` reports in the browser. It does not resize any text. */
export function setFontScale(value: number): void {
  fontScale = value;
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
