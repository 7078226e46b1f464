import type { account as english } from '../en/account';

export const account: typeof english = {
  errors: {
    birthDateInvalid: 'Dieses Datum gibt es nicht. Prüfe Tag und Monat.',
    birthDateInFuture: 'Dieses Datum liegt in der Zukunft.',
    birthDateTooEarly: 'Das ist zu lange her. Prüfe das Jahr.',
    birthDateAlreadySet: 'Dein Geburtsdatum ist bestätigt und lässt sich nicht ändern.',
    birthDateRequired: 'Bestätige zuerst dein Geburtsdatum.',
  },
};
