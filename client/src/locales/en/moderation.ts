export const moderation = {
  errors: {
    reportTargetUnavailable: 'This is no longer there, so it can’t be reported. You can still report the person.',
    alreadyResolved: 'Someone else has already dealt with this.',
  },
};
