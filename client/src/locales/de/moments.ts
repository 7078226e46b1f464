import type { moments as english } from '../en/moments';

export const moments: typeof english = {
  errors: {
    momentUnavailable: 'Dieser Moment ist nicht mehr verfügbar.',
    replyToOwnMoment: 'Auf deinen eigenen Moment kannst du nicht antworten.',
    replyAlreadySent: 'Du hast auf diesen Moment schon geantwortet.',
  },
};
