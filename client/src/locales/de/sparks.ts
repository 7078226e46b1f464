import type { sparks as english } from '../en/sparks';

export const sparks: typeof english = {
  errors: {
    sparkToSelf: 'Du kannst dir selbst keinen Spark senden.',
    sparkBalanceEmpty: 'Du hast heute keine Sparks mehr.',
    ultraBalanceEmpty: 'Du hast keine Ultra Sparks mehr.',
    sparkCooldown: 'In ein paar Tagen kannst du dieser Person wieder einen Spark senden.',
    verificationRequired: 'Diese Person nimmt nur Sparks von verifizierten Mitgliedern an.',
    sparkSplitLocked: 'Wähle diese Person dreimal, um einen Spark freizuschalten.',
    sparkNotPending: 'Dieser Spark wartet nicht mehr auf eine Antwort.',
  },
};
