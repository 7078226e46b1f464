import { sentMails } from './adapters';
import { clearDatabase, database } from './database';

beforeEach(async () => {
  sentMails.length = 0;
  await clearDatabase();
});

afterAll(() => database.terminate());
