import { setGlobalOptions } from 'firebase-functions/options';
import { createProductionAdapters, SECRET_NAMES } from './adapters/productionAdapters';
import { createFunctions } from './createFunctions';

setGlobalOptions({ secrets: SECRET_NAMES });

export = createFunctions(createProductionAdapters);
