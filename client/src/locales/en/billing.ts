export const billing = {
  errors: {
    purchaseNotFound: 'The store couldn’t confirm this purchase.',
    purchaseOtherAccount: 'This purchase belongs to another Nearlight account.',
  },
};
