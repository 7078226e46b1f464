import type { media as english } from '../en/media';

export const media: typeof english = {
  errors: {
    mediaInvalid: 'Diese Datei lässt sich nicht lesen. Versuch es mit einer anderen.',
    mediaTooLarge: 'Diese Datei ist zu groß. Erlaubt sind 900 KB.',
    voiceTooLong: 'Eine Sprachnachricht darf höchstens 60 Sekunden lang sein.',
    mediaUnavailable: 'Das ist nicht mehr verfügbar.',
  },
};
