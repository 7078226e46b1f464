export const pulse = {
  errors: {
    pulseCursorExpired: 'This list is out of date. Pull down to refresh it.',
  },
};
