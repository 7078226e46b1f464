Object.assign(process.env, require('./dev/emulatorEnvironment'));
// Tests that derive a date from the clock then agree with their users' time zone, on any machine.
process.env.TZ = 'Europe/Berlin';

const ESBUILD_TRANSFORMER = '<rootDir>/dev/jest/esbuildTransformer.js';

// These libraries use no Flow and need no Babel plugin in Jest, so esbuild compiles them.
const ESBUILD_LIBRARIES = [
  '@?firebase',
  '@react-navigation',
  'react-native-(keyboard-controller|reanimated|screens|svg|worklets)',
  'standard-navigation',
].join('|');

// Each lookup of a global is slow in Jest's sandbox. No test replaces these, so each module can receive them as arguments.
const INJECTED_GLOBALS = ['Array', 'Error', 'JSON', 'Math', 'Number', 'Object', 'Reflect', 'String'];

function createNodeProject(workspace) {
  return {
    displayName: workspace,
    roots: [`<rootDir>/${workspace}`],
    testMatch: ['**/*.test.ts'],
    modulePathIgnorePatterns: [`<rootDir>/${workspace}/dist`],
    testEnvironment: '<rootDir>/dev/jest/nodeEnvironment.js',
    transform: { '\\.tsx?$': ESBUILD_TRANSFORMER },
    sandboxInjectedGlobals: INJECTED_GLOBALS,
  };
}

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babelTransform, ...assetTransform } = preset.transform;
  const babelOptions = {
    caller: { ...babelTransform[1].caller, engine: 'hermes' },
    configFile: require.resolve('./client/babel.config'),
  };
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/client', '<rootDir>/dev/client'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/dev/jest/phoneEnvironment.js',
    sandboxInjectedGlobals: INJECTED_GLOBALS,
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/client/test/setup/runtime.ts',
      '<rootDir>/client/test/setup/mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/client/test/setup/testingLibrary.ts', '<rootDir>/client/test/setup/positions.ts'],
    // The preset's mappings change no path here, and a mapped import bypasses Jest's resolution cache.
    moduleNameMapper: { '\\.css$': '<rootDir>/dev/jest/emptyModule.js' },
    // The first matching pattern applies.
    transform: {
      [`^${__dirname}/(dev/)?server/.*\\.ts$`]: '<rootDir>/dev/jest/outsideSandboxTransformer.js',
      [`(/node_modules/(${ESBUILD_LIBRARIES})|^${__dirname}/common)/.*\\.[jt]sx?$|\\.mjs$`]: ESBUILD_TRANSFORMER,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      ...assetTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!@?react-native|@?expo|${ESBUILD_LIBRARIES}|.*\\.mjs$)`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: [
    createNodeProject('common'),
    {
      ...createNodeProject('server'),
      setupFiles: ['<rootDir>/server/test/setupProject.ts'],
      setupFilesAfterEnv: ['<rootDir>/server/test/setupTests.ts'],
    },
    {
      ...createNodeProject('dev'),
      setupFiles: ['<rootDir>/server/test/setupProject.ts'],
      testPathIgnorePatterns: ['<rootDir>/dev/client'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
  // A contended transaction on the emulator takes several seconds, and so does the first render of the app.
  testTimeout: 120_000,
  // The Firestore SDKs keep idle connections open for 45 seconds.
  forceExit: true,
  // --seed repeats the positions of the phone tests.
  showSeed: true,
};
