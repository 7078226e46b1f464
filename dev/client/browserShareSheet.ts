import { Platform } from 'react-native';

// Most desktop browsers have no share sheet, so the preview shows the shared text in an alert.
if (Platform.OS === 'web') {
  navigator.share ??= async (data) => window.alert(data?.text);
}
