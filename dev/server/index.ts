import { createDevAdapters } from './createDevAdapters';
import { createEmulatedFunctions } from './createEmulatedFunctions';

export = createEmulatedFunctions(createDevAdapters);
