export const account = {
  errors: {
    birthDateInvalid: 'That date doesn’t exist. Check the day and month.',
    birthDateInFuture: 'That date is in the future.',
    birthDateTooEarly: 'That’s too long ago. Check the year.',
    birthDateAlreadySet: 'Your birth date is confirmed and can’t be changed.',
    birthDateRequired: 'Confirm your birth date first.',
  },
};
