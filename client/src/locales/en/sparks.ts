export const sparks = {
  errors: {
    sparkToSelf: 'You can’t send yourself a Spark.',
    sparkBalanceEmpty: 'You have no Sparks left today.',
    ultraBalanceEmpty: 'You have no Ultra Sparks left.',
    sparkCooldown: 'You can spark this person again in a few days.',
    verificationRequired: 'This person takes Sparks from verified members only.',
    sparkSplitLocked: 'Pick this person three times to unlock a Spark.',
    sparkNotPending: 'This Spark is no longer waiting for an answer.',
  },
};
