import { sentMails } from './adapters';
import { clearDatabase, database } from './database';

jest.setTimeout(30_000);

beforeEach(async () => {
  sentMails.length = 0;
  await clearDatabase();
});

afterAll(() => database.terminate());
