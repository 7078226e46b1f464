export const media = {
  errors: {
    mediaInvalid: 'That file can’t be read. Try another one.',
    mediaTooLarge: 'That file is too large. The limit is 900 KB.',
    voiceTooLong: 'A voice message can be up to 60 seconds long.',
    mediaUnavailable: 'This is no longer available.',
  },
};
