export const profile = {
  errors: {
    termsNotAccepted: 'Accept the terms to continue.',
  },
};
