import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  list: {
    title: 'Chats',
    subtitle: 'Hier hat es gefunkt',
    emptyTitle: 'Noch keine Chats',
    emptyMessage: 'Sobald ein Spark angenommen wird, beginnt hier euer Gespräch.',
    emptyAction: 'Wer ist in der Nähe?',
    offlineMessage: 'Deine Chats erscheinen, sobald du wieder online bist.',
    sayHello: 'Es hat gefunkt. Sag Hallo!',
    ownPreview: 'Du: {{preview}}',
    draft: 'Entwurf: {{preview}}',
    notSent: 'Nachricht nicht gesendet',
    unread_one: '{{count}} ungelesene Nachricht',
    unread_other: '{{count}} ungelesene Nachrichten',
  },
  header: {
    title: 'Chat',
    online: 'Online',
    viewProfile: 'Profil ansehen',
    openProfile: 'Profil von {{name}} ansehen',
  },
  opening: {
    title: 'Es hat gefunkt',
    sharedInterests: 'Ihr mögt beide {{interests}}',
    noSharedInterests: 'Eine gute Frage ist ein guter Anfang',
    moment: 'Mit diesem Moment fing es an',
    ownUltraSpark: 'Dein Ultra Spark',
    ultraSpark: 'Ultra Spark von {{name}}',
  },
  imageUnlock: {
    title: 'Bilder nach je {{required}} Nachrichten',
    progress: 'Du {{ownCount}} von {{required}} · {{name}} {{otherCount}} von {{required}}',
  },
  message: {
    fromYou: 'Von dir',
    from: 'Von {{name}}',
    removed: 'Von der Moderation entfernt',
    read: 'Gelesen',
    sending: 'Wird gesendet …',
    waiting: 'Wartet auf Versand',
    retry: 'Wiederholen',
    edit: 'Bearbeiten',
    delete: 'Löschen',
    report: 'Nachricht melden',
  },
  undeliverable: {
    title: 'Nicht gesendet',
    message: 'Der Chat ist nicht verfügbar. Was du geschrieben hast, bleibt hier, bis du es löschst.',
    discard: 'Ungesendete Nachricht löschen',
  },
  composer: {
    placeholder: 'Nachricht',
    send: 'Senden',
    attachImage: 'Bild anhängen',
  },
  offlineMessage: 'Nachrichten werden gesendet, sobald du wieder online bist.',
  conversationOffline: 'Der Chat erscheint, sobald du wieder online bist.',
  olderMessagesFailed: 'Frühere Nachrichten wurden nicht geladen',
  scrollToNewest: 'Zur neuesten Nachricht',
  endedTitle: 'Dieser Chat ist beendet',
  endedMessage:
    'Diese Person ist nicht verfügbar. Wenn etwas nicht in Ordnung war, kannst du es unter „Hilfe und Sicherheit“ melden.',
  endedAction: 'Zurück zu den Chats',
  errors: {
    imagesLocked: 'Bilder gibt es, sobald ihr beide 3 Nachrichten geschrieben habt.',
  },
};
