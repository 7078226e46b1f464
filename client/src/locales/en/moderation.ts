export const moderation = {
  errors: {},
};
