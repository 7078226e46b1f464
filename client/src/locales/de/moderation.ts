import type { moderation as english } from '../en/moderation';

export const moderation: typeof english = {
  errors: {
    reportTargetUnavailable:
      'Das gibt es nicht mehr, deshalb lässt es sich nicht melden. Die Person kannst du weiterhin melden.',
    alreadyResolved: 'Darum hat sich schon jemand anderes gekümmert.',
  },
};
