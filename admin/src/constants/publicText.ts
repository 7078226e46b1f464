import { DELETION_CONFIRMATION, type Locale } from '@nearlight/common';

const english = {
  tagline: 'Meet who’s near. Words first.',
  pages: 'Pages',
  languageName: 'English',
  notFound: { title: 'Page not found', summary: 'This address leads nowhere. These pages do exist:' },
  signIn: {
    emailLabel: 'E-mail address',
    emailInvalid: 'Enter an address like name@example.com.',
    sendCode: 'Send me a code',
    codeSent: 'We sent a 6-digit code to',
    codeLabel: 'Code',
    codeInvalid: 'The code has 6 digits.',
    startOver: 'Get a new code',
  },
  deletion: {
    title: 'Delete account',
    summary: 'Delete your Nearlight account and its data here, without the app.',
    heading: 'This can’t be undone',
    consequences: [
      'Nobody can find or reach you any more, and your chats end.',
      'Your profile, Moments, messages and media are erased within 30 days.',
      'For 28 days we can recognise your e-mail address, so a new account can’t reach people who blocked you. A suspension or age block stays until it ends.',
    ],
    subscriptionTitle: 'This doesn’t cancel a subscription',
    subscriptionMessage: 'If you have Plus or Pro, cancel it in your App Store or Google Play settings first.',
    formHeading: 'Confirm that it’s you',
    confirmLabel: `Type ${DELETION_CONFIRMATION} to confirm`,
    confirmInvalid: `Type the word ${DELETION_CONFIRMATION}.`,
    action: 'Delete my account',
    doneTitle: 'Your account is deleted',
    doneMessage: 'Nobody can find you on Nearlight any more. Your data will be erased within 30 days.',
  },
};

const german: typeof english = {
  tagline: 'Triff, wer nah ist. Worte zuerst.',
  pages: 'Seiten',
  languageName: 'Deutsch',
  notFound: { title: 'Seite nicht gefunden', summary: 'Diese Adresse führt ins Leere. Diese Seiten gibt es:' },
  signIn: {
    emailLabel: 'E-Mail-Adresse',
    emailInvalid: 'Gib eine Adresse wie name@example.com ein.',
    sendCode: 'Code senden',
    codeSent: 'Wir haben einen 6-stelligen Code gesendet an',
    codeLabel: 'Code',
    codeInvalid: 'Der Code hat 6 Ziffern.',
    startOver: 'Neuen Code anfordern',
  },
  deletion: {
    title: 'Konto löschen',
    summary: 'Hier löschst du dein Nearlight-Konto und seine Daten, auch ohne die App.',
    heading: 'Das ist endgültig',
    consequences: [
      'Niemand kann dich mehr finden oder erreichen, und deine Chats enden.',
      'Profil, Moments, Nachrichten und Medien werden binnen 30 Tagen gelöscht.',
      '28 Tage lang erkennen wir deine E-Mail-Adresse wieder. Wer dich blockiert hat, bleibt auch für ein neues Konto unerreichbar. Eine Konto- oder Alterssperre bleibt bis zu ihrem Ende.',
    ],
    subscriptionTitle: 'Ein Abo wird dadurch nicht gekündigt',
    subscriptionMessage: 'Wenn du Plus oder Pro hast, kündige es zuerst im App Store oder bei Google Play.',
    formHeading: 'Bestätige, dass du es bist',
    confirmLabel: `Gib zur Bestätigung ${DELETION_CONFIRMATION} ein`,
    confirmInvalid: `Gib das Wort ${DELETION_CONFIRMATION} ein.`,
    action: 'Mein Konto löschen',
    doneTitle: 'Dein Konto ist gelöscht',
    doneMessage: 'Auf Nearlight findet dich niemand mehr. Deine Daten werden binnen 30 Tagen gelöscht.',
  },
};

export const PUBLIC_TEXT: Record<Locale, typeof english> = { en: english, de: german };
