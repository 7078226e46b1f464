import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  errors: {
    termsNotAccepted: 'Stimme den Nutzungsbedingungen zu, um fortzufahren.',
  },
};
