import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  title: 'Mitteilungen',
  sections: { new: 'Neu', earlier: 'Früher' },
  headlines: {
    sparkReceived: 'hat dir einen Spark geschickt',
    sparkAccepted: 'hat deinen Spark angenommen',
    message: 'hat dir geschrieben',
    momentReply: 'hat auf deinen Moment geantwortet',
    nearby: 'war in der Nähe',
    isNearby: 'ist in der Nähe und mag auch {{interests}}',
    wasNearby: 'war in der Nähe und mag auch {{interests}}',
  },
  unknownActor: 'Jemand',
  viewProfile: 'Zum Profil',
  viewProfileOf: 'Profil von {{name}} ansehen',
  replyUnavailable: 'Diese Antwort ist nicht mehr verfügbar.',
  replyLoadError: 'Die Antwort konnte nicht geladen werden.',
  system: {
    momentHidden: 'Die Moderation hat einen deiner Moments ausgeblendet',
    unknown: 'Es gibt Neues, das diese Version nicht anzeigen kann. Aktualisiere Nearlight, um es zu sehen.',
  },
  empty: {
    title: 'Noch ist es ruhig',
    message: 'Hier landen Sparks, Nachrichten und Antworten auf deine Moments.',
    action: 'Moment teilen',
  },
  nearbyOffer: {
    title: 'Erfahre, wer in der Nähe zu dir passt',
    message:
      'Wir sagen Bescheid, wenn jemand mit deinen Interessen unter 5\u00A0km entfernt ist, höchstens {{limit}}-mal am Tag. Dafür speichern wir deine Gegend nach jedem Besuch 7 Tage. Niemand sieht sie.',
    accept: 'Einschalten',
    decline: 'Nein, danke',
    accepted: 'Hinweise aus der Nähe sind an',
  },
  permission: {
    offerTitle: 'Verpass keine Antwort',
    offerMessage:
      'Wir sagen Bescheid, wenn jemand deinen Spark annimmt, antwortet oder schreibt. Dein Sperrbildschirm zeigt einen Namen, nie den Text oder einen Ort.',
    allow: 'Mitteilungen einschalten',
    notNow: 'Jetzt nicht',
    offTitle: 'Mitteilungen sind aus',
    offMessage: 'In der App siehst du sie trotzdem.',
    turnOn: 'Erlauben',
    openSettings: 'Einstellungen',
  },
  settings: {
    title: 'Mitteilungen einstellen',
    pushGroup: 'Push-Mitteilungen',
    pushFootnote:
      'Dein Sperrbildschirm zeigt einen Namen, nie eine Nachricht oder Entfernung. In der App siehst du immer alles.',
    nearbyGroup: 'In deiner Umgebung',
    nearbyFootnote:
      'Jemand im Umkreis von 5\u00A0km, der dasselbe sucht wie du und zwei Interessen mit dir teilt. Höchstens {{limit}}-mal am Tag und einmal im Monat pro Person. Dafür speichern wir deine Gegend nach jedem Besuch 7 Tage. Niemand sieht sie.',
  },
  kinds: {
    sparkReceived: 'Neue Sparks',
    sparkAccepted: 'Angenommene Sparks',
    message: 'Nachrichten',
    momentReply: 'Antworten auf Moments',
    nearby: 'Hinweise aus der Nähe',
    momentHidden: 'Moderation',
  },
  sparkAction: 'Spark',
  openRejected: {
    signedOut: 'Melde dich an, um die Mitteilung zu sehen.',
    wrongAccount: 'Diese Mitteilung war für ein anderes Konto.',
  },
};
