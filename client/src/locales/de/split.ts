import type { split as english } from '../en/split';

export const split: typeof english = {
  subtitle: 'Wähle jemanden dreimal für einen Spark',
  filteredSubtitle: 'Dreimal wählen für einen Spark · Pulse-Filter aktiv',
  or: 'oder',
  shortCounter: '{{count}}/{{total}}',
  counter: 'Wählen · {{count}}/{{total}}',
  pick: '{{name}}, {{age}} wählen. {{band}}, {{score}} % Match. {{count}} von {{total}} Mal gewählt.',
  skip: 'Beide überspringen',
  privacyNote: 'Niemand sieht deine Wahl',
  unlocked: '{{total}}/{{total}} · freigeschaltet',
  unlockedTitle: 'Bereit für einen Spark',
  verifiedOnly: 'Nur Verifizierte',
  showEarlier: 'Frühere anzeigen',
  unlockedToast: 'Du kannst {{name}} jetzt einen Spark senden',
  verificationToast: 'Diese Person nimmt nur Sparks von Verifizierten an. Verifiziere dich, um deinen freizuschalten.',
  pickFailed: 'Diese Wahl wurde nicht gezählt. {{reason}}',
  offline: 'Deine Wahl wird gesendet, sobald du wieder online bist.',
  empty: {
    title: 'Split braucht zwei',
    message: 'In deiner Nähe stehen gerade keine zwei Leute zur Wahl. Schau später noch einmal vorbei.',
    filteredMessage: 'Weniger als zwei Leute passen zu deinen Pulse-Filtern.',
    action: 'Neu suchen',
  },
  errors: {
    splitPairExpired: 'Sie kam zu spät bei uns an.',
  },
};
