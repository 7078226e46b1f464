export const shared = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  retry: 'Try again',
  loading: 'Loading',
  verified: 'Verified',
  matchScore: '{{score}}% match',
  labelWithCount: '{{label}}, {{count}} new',
  errorTitle: 'That didn’t load',
  offlineTitle: 'You’re offline',
  savedAt: 'Showing what was saved {{time}}',
};
