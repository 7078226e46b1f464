import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';
import { createProductionAdapters, SECRET_NAMES } from './adapters/productionAdapters';
import { createFunctions } from './createFunctions';

// The Firebase CLI resolves the parameter from .env at deployment, and prompts for it when it is absent.
setGlobalOptions({ region: defineString('FUNCTIONS_REGION'), secrets: SECRET_NAMES });

export = createFunctions(createProductionAdapters);
