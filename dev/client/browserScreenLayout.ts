import { Platform } from 'react-native';

const PHONE_RULES = [
  // A phone keeps the layout of a covered screen. In a browser the stack navigator sets display: none, so a list
  // measures every row as 0 and loses its scroll position.
  '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; }',
  // On a phone, a double tap selects no text outside an input.
  'body { user-select: none; }',
];

if (Platform.OS === 'web') {
  const style = document.createElement('style');
  style.textContent = PHONE_RULES.join('\n');
  document.head.append(style);
}
