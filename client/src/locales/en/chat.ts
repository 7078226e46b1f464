export const chat = {
  errors: {
    imagesLocked: 'Images unlock after 3 messages each.',
  },
};
