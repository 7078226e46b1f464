export const split = {
  errors: {},
};
