import { moderateTextByFixedRules } from '@nearlight/server/test/fixedModeration';
import { createDevAdapters } from './createDevAdapters';
import { createEmulatedFunctions } from './createEmulatedFunctions';

export = createEmulatedFunctions(() => ({ ...createDevAdapters(), moderateText: moderateTextByFixedRules }));
