import type { account as english } from '../en/account';

export const account: typeof english = {
  contactSupport: 'Support kontaktieren',
  noMailApp: 'Schreib uns an {{supportEmail}}',
  ageGate: {
    title: 'Wann bist du geboren?',
    subtitle: 'Nearlight ist für Erwachsene, deshalb fragen wir einmal nach.',
    day: 'Tag',
    month: 'Monat',
    year: 'Jahr',
    dayPlaceholder: 'TT',
    monthPlaceholder: 'MM',
    yearPlaceholder: 'JJJJ',
    incomplete: 'Gib Tag, Monat und Jahr ein, um fortzufahren.',
    note: 'Andere sehen dein Alter, nie dein Geburtsdatum.',
    confirmTitle: 'Du bist {{age}}. Stimmt das?',
    confirmMessage: 'Du bist am {{date}} geboren. Das lässt sich später nicht ändern.',
    confirm: 'Ja, das stimmt',
    change: 'Datum ändern',
  },
  notEligible: {
    title: 'Nearlight ist für Erwachsene',
    message:
      'Du musst mindestens 18 sein, deshalb können wir noch kein Konto für dich eröffnen. Melde dich gern wieder an, wenn es so weit ist.',
    provisionalMessage:
      'Laut deinem App-Store oder einer früheren Anmeldung mit dieser E-Mail-Adresse bist du unter 18. Melde dich gern wieder an, wenn du volljährig bist.',
  },
  suspended: {
    title: 'Dein Konto ist gesperrt',
    message:
      'Niemand kann dich sehen oder erreichen. Hältst du das für einen Fehler, schreib an {{supportEmail}}, und wir prüfen es erneut.',
    reason: 'Grund',
  },
  signOut: {
    action: 'Abmelden',
    anyway: 'Trotzdem abmelden',
    title: 'Abmelden?',
    message: 'Dein Profil und deine Chats bleiben in deinem Konto. Entwürfe werden von diesem Handy entfernt.',
    unsent: {
      title: 'Noch nicht gesendet: {{items}}',
      message: 'Wenn du dich jetzt abmeldest, geht alles Ungesendete verloren.',
      sendingMessage:
        'Nearlight versucht, das vor dem Abmelden zu senden. Klappt es nicht, wirst du noch einmal gefragt.',
      changes: 'deine letzten Änderungen',
      messages_one: '{{count}} Nachricht',
      messages_other: '{{count}} Nachrichten',
      sparks_one: '{{count}} Spark',
      sparks_other: '{{count}} Sparks',
      declines_one: '{{count}} abgelehnter Spark',
      declines_other: '{{count}} abgelehnte Sparks',
      blocks_one: '{{count}} Blockierung',
      blocks_other: '{{count}} Blockierungen',
    },
  },
  settings: {
    title: 'Einstellungen',
    version: 'Nearlight {{version}}',
    sections: {
      visibility: 'Wie andere dich sehen',
      preferences: 'App',
      safety: 'Sicherheit',
      legal: 'Rechtliches',
      account: 'Konto',
    },
  },
  language: {
    title: 'Sprache',
    device: 'Wie das Handy',
    en: 'English',
    de: 'Deutsch',
  },
  help: {
    title: 'Hilfe und Sicherheit',
    supportSubtitle: 'Häufige Fragen',
    emergencyTitle: 'Akut in Gefahr?',
    emergencyMessage: 'Wähle zuerst den örtlichen Notruf. Eine Meldung an uns ersetzt ihn nicht.',
    heading: 'Wir sind für dich da',
    body: 'Du kannst jede Person blockieren oder melden, wo immer du sie siehst. Wir sagen ihr nie, dass du es warst.',
  },
  export: {
    title: 'Meine Daten herunterladen',
    subtitle: 'Profil, Nachrichten, Medien',
    preparing: 'Deine Datei wird erstellt …',
    progress: 'Medien werden geladen: {{number, number}} von {{total, number}}',
  },
  deletion: {
    title: 'Konto löschen',
    heading: 'Das ist endgültig',
    consequences: {
      hidden: 'Niemand kann dich mehr finden oder erreichen, und deine Chats enden.',
      erased: 'Profil, Moments, Nachrichten und Medien werden binnen 30 Tagen gelöscht.',
      balance: 'Übrige Sparks und Ultra Sparks verfallen.',
      retained:
        '28 Tage lang erkennen wir deine E-Mail-Adresse wieder. Wer dich blockiert hat, bleibt auch für ein neues Konto unerreichbar. Eine Konto- oder Alterssperre bleibt bis zu ihrem Ende.',
    },
    readPrivacy: 'Was wir behalten und warum',
    subscriptionTitle: 'Ein Abo wird dadurch nicht gekündigt',
    subscriptionMessage: 'Wenn du Plus oder Pro hast, kündige es zuerst im App Store oder bei Google Play.',
    confirmLabel: 'Gib zur Bestätigung {{word}} ein',
    action: 'Mein Konto löschen',
    done: 'Dein Konto wurde gelöscht',
  },
  errors: {
    birthDateInvalid: 'Dieses Datum gibt es nicht. Prüfe Tag und Monat.',
    birthDateInFuture: 'Dieses Datum liegt in der Zukunft.',
    birthDateTooEarly: 'Das ist zu lange her. Prüfe das Jahr.',
    birthDateAlreadySet: 'Dein Geburtsdatum ist bestätigt und lässt sich nicht ändern.',
    birthDateRequired: 'Bestätige zuerst dein Geburtsdatum.',
  },
};
