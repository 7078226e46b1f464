import { ApiError, type ErrorReason, type Locale } from '@nearlight/common';

type ErrorTexts = Partial<Record<ErrorReason, string>> & { fallback: string };

// Only the deletion page is in German, so the moderators' errors exist in English alone.
const ERROR_TEXTS: Record<Locale, ErrorTexts> = {
  en: {
    codeInvalid: 'That code isn’t right. Check the newest e-mail.',
    codeExpired: 'That code has expired. Ask for a new one.',
    codeAttemptsExceeded: 'Too many tries. Ask for a new code.',
    mailRejected: 'We couldn’t send e-mail to that address. Check its spelling.',
    mailUnavailable: 'We can’t send e-mail right now. Try again in a few minutes.',
    accountNotFound: 'This address has no Nearlight account, so nothing was deleted. Did you sign up with another one?',
    rateLimited: 'Too many requests. Try again later.',
    alreadyResolved: 'Another moderator has already dealt with this. Nothing was changed.',
    forbidden: 'You can’t do this. Reports about your own account need another moderator.',
    userUnavailable: 'This account no longer exists.',
    mediaUnavailable: 'This file has expired.',
    textEmpty: 'Give a reason.',
    textTooLong: 'The reason is too long.',
    textTooLarge: 'The reason is too long.',
    fallback: 'Nearlight couldn’t be reached. Check your connection and try again.',
  },
  de: {
    codeInvalid: 'Der Code stimmt nicht. Sieh in der neuesten E-Mail nach.',
    codeExpired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    codeAttemptsExceeded: 'Zu viele Versuche. Fordere einen neuen Code an.',
    mailRejected: 'An diese Adresse konnten wir nichts senden. Prüfe die Schreibweise.',
    mailUnavailable: 'Wir können gerade keine E-Mails senden. Versuch es in ein paar Minuten noch einmal.',
    accountNotFound:
      'Zu dieser Adresse gibt es kein Nearlight-Konto, also wurde nichts gelöscht. Hast du dich mit einer anderen registriert?',
    rateLimited: 'Zu viele Anfragen. Versuch es später noch einmal.',
    fallback: 'Nearlight ist nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
  },
};

export function getErrorText(error: unknown, locale: Locale = 'en'): string {
  const texts = ERROR_TEXTS[locale];
  return (error instanceof ApiError && texts[error.reason]) || texts.fallback;
}
