export const verification = {
  errors: {},
};
