import type { split as english } from '../en/split';

export const split: typeof english = {
  errors: {},
};
