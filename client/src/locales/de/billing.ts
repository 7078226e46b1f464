import type { billing as english } from '../en/billing';

export const billing: typeof english = {
  errors: {},
};
