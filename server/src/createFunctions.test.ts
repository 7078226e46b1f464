import { createProductionEnvironment } from '../test/productionEnvironment';
import { createProductionAdapters, SECRET_NAMES } from './adapters/productionAdapters';
import { createFunctions } from './createFunctions';

function loadWithout(missingName: string, environment = {}) {
  jest.replaceProperty(process, 'env', {
    ...process.env,
    ...createProductionEnvironment(),
    ...environment,
    [missingName]: undefined,
  });
  return createFunctions(createProductionAdapters);
}

afterEach(() => jest.restoreAllMocks());

it.each([...SECRET_NAMES, 'PUBLIC_URL'])('stops an instance at start, and names the missing %s', (name) => {
  expect(() => loadWithout(name, { K_SERVICE: 'api' })).toThrow(name);
});

it('lists its functions without a secret, as for the Firebase CLI', () => {
  expect(loadWithout('HASH_SECRET')).toHaveProperty('api');
});
