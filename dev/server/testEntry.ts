import { createTestAdapters } from '@nearlight/server/test/adapters';
import { createDevAdapters } from './createDevAdapters';
import { createEmulatedFunctions } from './createEmulatedFunctions';

export = createEmulatedFunctions(() => {
  // The fixed moderation rules, and the media store into which tests seed.
  const { mediaStore, moderateImage, moderateText } = createTestAdapters();
  return { ...createDevAdapters(), mediaStore, moderateImage, moderateText };
});
