Object.assign(process.env, require('./dev/emulatorEnvironment'));

const ESBUILD_TRANSFORMER = '<rootDir>/dev/jest/esbuildTransformer.js';

function createNodeProject(workspace) {
  return {
    displayName: workspace,
    roots: [`<rootDir>/${workspace}`],
    testMatch: ['**/*.test.ts'],
    modulePathIgnorePatterns: [`<rootDir>/${workspace}/dist`],
    transform: { '\\.tsx?$': ESBUILD_TRANSFORMER },
  };
}

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': babelTransform, ...assetTransform } = preset.transform;
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/client', '<rootDir>/dev/client'],
    testMatch: ['**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/dev/jest/phoneEnvironment.js',
    setupFiles: [
      ...preset.setupFiles,
      '<rootDir>/client/test/setup/runtime.ts',
      '<rootDir>/client/test/setup/mocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/client/test/setup/testingLibrary.ts'],
    moduleNameMapper: { ...preset.moduleNameMapper, '\\.css$': '<rootDir>/dev/jest/emptyModule.js' },
    // The first matching pattern applies.
    transform: {
      [`^${__dirname}/(dev/)?server/.*\\.ts$`]: '<rootDir>/dev/jest/outsideSandboxTransformer.js',
      '/node_modules/@?firebase/.*\\.js$|\\.mjs$': ESBUILD_TRANSFORMER,
      '\\.[jt]sx?$': ['babel-jest', { ...babelTransform[1], configFile: require.resolve('./client/babel.config') }],
      ...assetTransform,
    },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@?firebase|@shopify|.*\\.mjs$)',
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
};
