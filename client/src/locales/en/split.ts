export const split = {
  subtitle: 'Pick someone three times to unlock a Spark',
  or: 'or',
  details: '{{band}} · {{score}}%',
  counter: '{{count}}/{{total}}',
  pick: 'Pick {{name}}, {{age}}. {{band}}, {{score}}% match. Picked {{count}} of {{total}} times.',
  skip: 'Skip this pair',
  privacyNote: 'Your picks are private. Nobody sees them.',
  unlocked: '{{total}}/{{total}} · unlocked',
  showEarlier: 'Show earlier picks',
  unlockedToast: 'You can now Spark {{name}}',
  pickFailed: 'That pick didn’t count. {{reason}}',
  offline: 'Your picks are sent once you’re back online.',
  empty: {
    title: 'Split takes two',
    message: 'There aren’t two people nearby right now. Look again a little later.',
    action: 'Look again',
  },
  errors: {
    splitPairExpired: 'It reached us too late.',
  },
};
