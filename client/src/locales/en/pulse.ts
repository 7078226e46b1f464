export const pulse = {
  errors: {},
};
