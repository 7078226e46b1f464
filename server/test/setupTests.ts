import { sentMails } from './adapters';
import { clearDatabase, database } from './database';
import { recordMissingIndexes } from './indexes';

const missingIndexes = recordMissingIndexes();

beforeEach(async () => {
  sentMails.length = 0;
  missingIndexes.clear();
  await clearDatabase();
});

afterEach(() => {
  if (missingIndexes.size > 0) throw new Error(`firestore.indexes.json lacks:\n${[...missingIndexes].join('\n')}`);
});

afterAll(() => database.terminate());
