import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  errors: {
    codeInvalid: 'Der Code stimmt nicht. Sieh noch einmal in der E-Mail nach.',
    codeExpired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    codeAttemptsExceeded: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
    mailRejected: 'An diese Adresse konnten wir nichts zustellen. Prüfe sie auf Tippfehler.',
  },
};
