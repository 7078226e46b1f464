import type { chat as english } from '../en/chat';

export const chat: typeof english = {
  errors: {
    imagesLocked: 'Bilder gibt es, sobald ihr beide 3 Nachrichten geschrieben habt.',
  },
};
