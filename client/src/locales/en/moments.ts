export const moments = {
  errors: {
    momentUnavailable: 'This Moment is no longer available.',
    replyToOwnMoment: 'You can’t reply to your own Moment.',
    replyAlreadySent: 'You’ve already replied to this Moment.',
  },
};
