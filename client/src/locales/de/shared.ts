import type { shared as english } from '../en/shared';

export const shared: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  retry: 'Erneut versuchen',
};
