Object.assign(process.env, require('./dev/emulatorEnvironment'));

function createNodeProject(workspace) {
  return {
    displayName: workspace,
    roots: [`<rootDir>/${workspace}`],
    testMatch: ['**/*.test.ts'],
    modulePathIgnorePatterns: [`<rootDir>/${workspace}/dist`],
    transform: { '\\.tsx?$': '<rootDir>/dev/jest/esbuildTransformer.js' },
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
    createNodeProject('dev'),
  ],
  // Contended transactions take several seconds on the Firestore emulator.
  testTimeout: 30_000,
  // The Firestore SDKs keep idle connections open for 45 seconds.
  forceExit: true,
};
