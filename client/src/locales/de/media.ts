import type { media as english } from '../en/media';

export const media: typeof english = {
  image: {
    name: 'Bild',
    tapToView: 'Zum Ansehen tippen',
    expiresAfterViewing: 'Verschwindet 24 Stunden nach dem Öffnen',
    lasting: 'Bleibt in diesem Chat',
    sensitiveTitle: 'Vielleicht anstößig',
    sensitiveMessage: 'Unsere Prüfung war sich nicht sicher. Tippe, um das Bild trotzdem zu sehen.',
    loadFailed: 'Nicht geladen. Tippe für einen neuen Versuch',
    expired: 'Bild abgelaufen',
    timeLeft: 'noch {{duration}}',
    previewTitle: 'Dieses Bild senden?',
    previewExpiry: 'Es verschwindet 24 Stunden, nachdem {{name}} es geöffnet hat.',
    previewLasting: 'Mit Pro bleiben deine Bilder im Chat.',
    previewPrivacy: 'Standort- und Kameradaten wurden entfernt.',
    send: 'Bild senden',
  },
  voice: {
    name: 'Sprachnachricht',
    record: 'Sprachnachricht aufnehmen',
    recording: 'Aufnahme läuft',
    stop: 'Aufnahme beenden',
    cancel: 'Aufnahme abbrechen',
    discard: 'Aufnahme löschen',
    send: 'Sprachnachricht senden',
    play: 'Sprachnachricht abspielen, {{duration}}',
    pause: 'Sprachnachricht anhalten',
    playFailed: 'Nicht abgespielt. Tippe erneut',
    recordingFailed: 'Das Mikrofon konnte nicht aufnehmen. Vielleicht nutzt es gerade eine andere App.',
    microphoneTitle: 'Mikrofon ist aus',
    microphoneMessage:
      'Erlaube Nearlight in den Einstellungen das Mikrofon, um Sprachnachrichten aufzunehmen. Es ist nur während der Aufnahme an.',
    openSettings: 'Einstellungen öffnen',
  },
  uploading: 'Wird hochgeladen … {{percentage}} %',
  errors: {
    mediaInvalid: 'Diese Datei lässt sich nicht lesen. Versuch es mit einer anderen.',
    mediaTooLarge: 'Diese Datei ist zu groß. Erlaubt sind 900 KB.',
    voiceTooLong: 'Eine Sprachnachricht darf höchstens 60 Sekunden lang sein.',
    mediaUnavailable: 'Das ist nicht mehr verfügbar.',
  },
};
