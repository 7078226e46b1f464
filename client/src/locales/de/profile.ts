import { profileCatalog } from './profileCatalog';
import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  ...profileCatalog,
  errors: {
    termsNotAccepted: 'Stimme den Nutzungsbedingungen zu, um fortzufahren.',
  },
};
