export const moments = {
  errors: {
    momentUnavailable: 'This Moment is no longer available.',
    replyToOwnMoment: 'You can’t reply to your own Moment.',
    replyAlreadySent: 'You’ve already replied to this Moment.',
    replyRequiresVerification: 'Only verified members can reply to this person.',
    replyCooldown: 'You can’t reply to this person for a few days.',
  },
};
