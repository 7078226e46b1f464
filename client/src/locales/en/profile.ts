import { profileCatalog } from './profileCatalog';

export const profile = {
  ...profileCatalog,
  errors: {
    termsNotAccepted: 'Accept the terms to continue.',
  },
};
