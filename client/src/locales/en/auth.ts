export const auth = {
  errors: {
    codeInvalid: 'That code isn’t right. Check the e-mail and try again.',
    codeExpired: 'That code has expired. Ask for a new one.',
    codeAttemptsExceeded: 'Too many wrong attempts. Ask for a new code.',
    mailRejected: 'We couldn’t deliver to that address. Check it for typos.',
  },
};
