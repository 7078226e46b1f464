import type { split as english } from '../en/split';

export const split: typeof english = {
  subtitle: 'Dreimal wählen, Spark freischalten',
  or: 'oder',
  details: '{{band}} · {{score}} %',
  counter: '{{count}}/{{total}}',
  pick: '{{name}}, {{age}} wählen. {{band}}, {{score}} % Match. {{count}} von {{total}} Mal gewählt.',
  skip: 'Dieses Paar überspringen',
  privacyNote: 'Deine Wahl ist privat. Niemand sieht sie.',
  unlocked: '{{total}}/{{total}} · freigeschaltet',
  showEarlier: 'Frühere anzeigen',
  unlockedToast: 'Du kannst {{name}} jetzt einen Spark senden',
  pickFailed: 'Diese Wahl wurde nicht gezählt. {{reason}}',
  offline: 'Deine Wahl wird gesendet, sobald du wieder online bist.',
  empty: {
    title: 'Für Split braucht es zwei',
    message: 'Gerade sind keine zwei Leute in deiner Nähe. Schau etwas später noch einmal vorbei.',
    action: 'Neu suchen',
  },
  errors: {
    splitPairExpired: 'Sie kam zu spät bei uns an.',
  },
};
