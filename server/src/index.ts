import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';
import { createProductionAdapters, SECRET_NAMES } from './adapters/productionAdapters';
import { limitRequestBodies, REQUEST_LIMITS } from './core/requestSize';
import { createFunctions } from './createFunctions';

// The Firebase CLI resolves the parameter from .env at deployment, and prompts for it when it is absent.
setGlobalOptions({ region: defineString('FUNCTIONS_REGION'), secrets: SECRET_NAMES, maxInstances: 2 });

// Cloud Functions sets FUNCTION_TARGET to the function that an instance serves. Only Google can call the others.
const publicFunctionLimits = new Map(Object.entries({ ...REQUEST_LIMITS, web: REQUEST_LIMITS.api }));
const requestLimits = publicFunctionLimits.get(process.env.FUNCTION_TARGET ?? '');
if (requestLimits !== undefined) limitRequestBodies(requestLimits);

export = createFunctions(createProductionAdapters);
