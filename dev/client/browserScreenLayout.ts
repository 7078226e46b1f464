import { Platform } from 'react-native';

// A phone keeps the layout of a covered screen. In a browser the stack navigator sets display: none, so FlashList
// measures every row as 0 and loses its scroll position. This rule hides such a screen and keeps its layout.
if (Platform.OS === 'web') {
  const style = document.createElement('style');
  style.textContent = '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
