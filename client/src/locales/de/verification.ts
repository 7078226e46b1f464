import type { verification as english } from '../en/verification';

export const verification: typeof english = {
  title: 'Verifizierung',
  intro: {
    title: 'Zeig, dass du echt bist',
    message: 'Mit einem kurzen Selfie erhältst du das Abzeichen. Kein Mensch sieht die Bilder.',
    poses: {
      title: 'Kopf drehen wie gezeigt',
      selfie: 'Vier Bilder, etwa 15 Sekunden',
      depth: 'Vier Bilder, dann ein 3D-Scan',
    },
    deletion: { title: 'Geprüft, dann gelöscht', subtitle: 'Innerhalb von 10 Minuten. Es bleiben keine Gesichtsdaten' },
    start: 'Prüfung starten',
  },
  capture: {
    step: 'Schritt {{number}} von {{count}}',
    waiting: { title: 'Einen Augenblick', message: 'Such dir einen Platz mit Licht im Gesicht.' },
    front: { title: 'Schau geradeaus', message: 'Fülle den Kreis mit deinem Gesicht und tippe auf den Auslöser.' },
    left: { title: 'Kopf nach links', message: 'Etwa halb bis zur Schulter. Still halten und tippen.' },
    right: { title: 'Kopf nach rechts', message: 'Etwa halb bis zur Schulter. Still halten und tippen.' },
    depth: { title: 'Jetzt der 3D-Scan', message: 'Schau gerade aufs Handy, tippe und halte kurz still.' },
    shutter: 'Bild aufnehmen',
    scan: '3D-Scan starten',
    restart: 'Von vorn beginnen',
    startFailed: 'Die Prüfung konnte nicht starten',
    permissionDenied: {
      title: 'Nearlight braucht die Kamera',
      message: 'Sie wird nur für dieses Selfie genutzt. Erlaube den Zugriff in den Einstellungen und komm dann zurück.',
    },
    cameraFailed: {
      title: 'Die Kamera reagiert nicht',
      message: 'Schließe andere Apps, die sie nutzen, und versuch es noch einmal.',
    },
  },
  progress: {
    uploadingTitle: 'Selfie wird gesendet',
    uploadingMessage: 'Lass Nearlight noch ein paar Sekunden geöffnet.',
    pendingTitle: 'Selfie wird geprüft',
    pendingMessage: 'Das dauert meist nur Sekunden. Das Ergebnis siehst du auch in deinem Profil.',
    upload: 'Verschlüsselt senden',
    check: 'Einmal automatisch prüfen',
    delete: 'Bilder löschen',
    leave: 'Nearlight weiter nutzen',
  },
  uploadFailed: {
    title: 'Selfie nicht gesendet',
    expiredTitle: 'Die Zeit ist abgelaufen',
    sendAgain: 'Erneut senden',
    startAgain: 'Neues Selfie aufnehmen',
  },
  passed: {
    title: 'Du bist verifiziert',
    message: 'Deine Bilder sind gelöscht. Nur das Ergebnis bleibt.',
    preview: 'So sehen andere deinen Namen',
    sparks: {
      title: 'Mehr Leute erreichen',
      subtitle: 'Auch alle, die nur von Verifizierten hören möchten',
    },
    done: 'Fertig',
  },
  failures: {
    noFace: { title: 'Kein Gesicht gefunden', message: 'Halte dein ganzes Gesicht im Kreis, auch beim Drehen.' },
    multipleFaces: {
      title: 'Mehr als ein Gesicht',
      message: 'Achte darauf, dass du allein im Bild bist und keine Porträts hinter dir hängen.',
    },
    faceTooSmall: { title: 'Etwas zu weit weg', message: 'Halte das Handy näher, bis dein Gesicht den Kreis füllt.' },
    tooDark: {
      title: 'Es war zu dunkel',
      message: 'Dreh dich zu einem Fenster oder einer Lampe, damit Licht auf dich fällt.',
    },
    blurred: { title: 'Ein Bild war unscharf', message: 'Wisch die Linse ab und halte beim Tippen kurz still.' },
    wrongPose: { title: 'Die Drehungen passten nicht', message: 'Folge dem Pfeil und dreh den Kopf, nicht das Handy.' },
    noDepthRelief: {
      title: 'Der 3D-Scan fand kein Gesicht',
      message: 'Beim nächsten Versuch reicht das Selfie, ohne Scan.',
    },
    interrupted: { title: 'Die Prüfung brach ab', message: 'Das lag nicht an dir und kostet dich keinen Versuch.' },
  },
  tips: {
    light: 'Licht von vorn',
    distance: 'Handy auf Augenhöhe',
    still: 'Erst drehen, dann tippen',
    deletion: 'Die Bilder dieses Versuchs wurden gelöscht.',
  },
  retry: {
    label: 'Verifizierung erneut versuchen',
    remaining_one: 'Noch {{count}} Versuch',
    remaining_other: 'Noch {{count}} Versuche',
    delay: 'Keine Versuche mehr. Wieder möglich in {{duration}}',
  },
  card: {
    none: { title: 'Jetzt verifizieren', subtitle: 'Ein kurzes Selfie, einmal geprüft' },
    uploading: { title: 'Selfie wird gesendet', subtitle: 'Lass Nearlight kurz geöffnet' },
    uploadFailed: { title: 'Selfie nicht gesendet', subtitle: 'Tippe, um es erneut zu senden' },
    pending: { title: 'Selfie wird geprüft', subtitle: 'Das dauert meist nur Sekunden' },
    verified: { title: 'Du bist verifiziert', subtitle: 'Andere sehen dein Abzeichen' },
    failed: { title: 'Verifizierung fehlgeschlagen' },
  },
  errors: {
    alreadyVerified: 'Du bist schon verifiziert.',
    verificationPending: 'Dein letztes Selfie wird noch geprüft.',
    verificationRetriesUsed: 'Du hast {{limit}} neue Versuche pro Tag. Bitte komm später wieder.',
    challengeExpired: 'Ein Selfie muss innerhalb von 5 Minuten gesendet werden. Bitte nimm ein neues auf.',
  },
};
