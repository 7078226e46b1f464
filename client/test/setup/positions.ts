import { seedRandomPositions } from '@nearlight/server/test/positions';
import path from 'node:path';
import { Platform } from 'react-native';

// A test gets the same positions in each run with the same --seed, whichever tests run before or beside it.
beforeEach(() => {
  const { testPath, currentTestName } = expect.getState();
  seedRandomPositions([jest.getSeed(), Platform.OS, path.basename(testPath), currentTestName].join('/'));
});
