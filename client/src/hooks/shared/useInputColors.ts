import { Platform } from 'react-native';
import { useColors } from './useColors';

/** The colour props of a TextInput. */
export function useInputColors() {
  const { primary, primaryContainer, textMuted } = useColors();
  return {
    placeholderTextColor: textMuted,
    cursorColor: primary,
    selectionHandleColor: primary,
    // iOS derives the caret and a translucent highlight from it. Android paints it behind the text as it is.
    selectionColor: Platform.OS === 'android' ? primaryContainer : primary,
  };
}
