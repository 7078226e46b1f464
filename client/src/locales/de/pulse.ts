import type { pulse as english } from '../en/pulse';

export const pulse: typeof english = {
  errors: {
    pulseCursorExpired: 'Diese Liste ist veraltet. Zieh sie zum Aktualisieren nach unten.',
  },
};
