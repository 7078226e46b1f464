import type { pulse as english } from '../en/pulse';

export const pulse: typeof english = {
  errors: {},
};
