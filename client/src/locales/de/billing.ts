import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  errors: {
    purchaseNotFound: 'Der Store konnte diesen Kauf nicht bestätigen.',
    purchaseOtherAccount: 'Dieser Kauf gehört zu einem anderen Nearlight-Konto.',
  },
};
