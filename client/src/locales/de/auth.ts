import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  welcome: {
    appName: 'Nearlight',
    title: 'Triff, wer nah ist.\nWorte zuerst.',
    body: 'Keine Profilfotos. Dein genauer Standort bleibt auf deinem Handy.',
    continueWithEmail: 'Weiter mit E-Mail',
    adultsOnly: 'Ab 18 Jahren',
    terms: 'Bedingungen',
    privacy: 'Datenschutz',
  },
  email: {
    title: 'Wie lautet deine Mailadresse?',
    subtitle: 'Ob neu oder zurück: Wir schicken dir einen Code. Ganz ohne Passwort.',
    label: 'E-Mail-Adresse',
    placeholder: 'du@example.com',
    invalid: 'Das sieht nicht nach einer E-Mail-Adresse aus. Prüfe sie auf Tippfehler.',
    note: 'Wir nutzen sie nur für deinen Code. Kein Mitglied sieht sie.',
    send: 'Code senden',
  },
  code: {
    title: 'Schau in dein Postfach',
    subtitle: 'Gib den Code ein, den wir an {{email}} geschickt haben.',
    label: '6-stelliger Code',
    note: 'Er gilt {{minutes}} Minuten. Wenn du ihn nicht findest, sieh im Spam-Ordner nach.',
    signIn: 'Anmelden',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s',
    resent: 'Ein neuer Code ist unterwegs',
  },
  errors: {
    codeInvalid: 'Der Code stimmt nicht. Sieh noch einmal in der E-Mail nach.',
    codeExpired: 'Der Code ist abgelaufen. Fordere einen neuen an.',
    codeAttemptsExceeded: 'Zu viele Fehlversuche. Fordere einen neuen Code an.',
    mailRejected: 'An diese Adresse konnten wir nichts zustellen. Prüfe sie auf Tippfehler.',
  },
};
