import type { verification as english } from '../en/verification';

export const verification: typeof english = {
  errors: {},
};
