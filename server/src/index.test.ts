import { SECRET_NAMES } from './adapters/productionAdapters';

// `__endpoint` is what the Firebase CLI reads to deploy a function.
const endpoints = Object.values(jest.requireActual('./index')).map(({ __endpoint }) => __endpoint);

it('deploys at most 8 functions', () => {
  expect(endpoints.length).toBeLessThanOrEqual(8);
});

it("keeps the sum of maxInstances within a new project's quota of 20 vCPUs", () => {
  expect(endpoints.reduce((sum, { maxInstances }) => sum + maxInstances, 0)).toBeLessThanOrEqual(20);
});

it('binds every secret to every function', () => {
  const secretLists = endpoints.map(({ secretEnvironmentVariables }) => secretEnvironmentVariables);

  expect(secretLists).toEqual(endpoints.map(() => SECRET_NAMES.map((key) => ({ key }))));
});

it('deploys every function to FUNCTIONS_REGION', () => {
  expect(new Set(endpoints.map(({ region }) => region.name))).toEqual(new Set(['FUNCTIONS_REGION']));
});

it('retries every Firestore trigger', () => {
  const triggers = endpoints.flatMap(({ eventTrigger }) => eventTrigger ?? []);

  expect(new Set(triggers.map(({ retry }) => retry))).toEqual(new Set([true]));
});
