import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { MAX_QUERY_LIMIT } from '@nearlight/common';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createChat } from '../chats';
import { database } from '../database';
import { createModerator } from '../moderation';
import { createUser } from '../users';
import { setUpRules } from './rulesEnvironment';

const { connectAs } = setUpRules();

let user, client, chatId;

beforeEach(async () => {
  user = await createModerator();
  await database.doc(`users/${user.id}`).update({ status: 'active' });
  chatId = await createChat(user, await createUser());
  client = connectAs(user, { moderator: true });
});

describe.each([
  ['notifications', () => client.collection(`users/${user.id}/notifications`)],
  ['chatSummaries', () => client.collection(`users/${user.id}/chatSummaries`)],
  ['messages', () => client.collection(`chats/${chatId}/messages`)],
  ['purchases', () => client.collection('purchases').where('userId', '==', user.id)],
  ['blocks', () => client.collection('blocks').where('blockerId', '==', user.id)],
  ['sparks', () => client.collection('sparks').where('readerIds', 'array-contains', user.id)],
  ['reports', () => client.collection('reports').where('authorId', '!=', user.id)],
])('a query of %s', (_, createQuery) => {
  it('is allowed with a limit of MAX_QUERY_LIMIT', async () => {
    await assertSucceeds(createQuery().limit(MAX_QUERY_LIMIT).get());
  });

  it('is denied with a higher limit', async () => {
    const query = createQuery().limit(MAX_QUERY_LIMIT + 1);

    await assertFails(query.get());
  });

  it('is denied without a limit', async () => {
    await assertFails(createQuery().get());
  });
});

it('checks the size in every rule that allows a query', () => {
  const rules = readFileSync(path.join(__dirname, '../../../firestore.rules'), 'utf8');

  const queryRules = rules.match(/allow [^:]*(read|list)[^;]*;/g);

  expect(queryRules.filter((rule) => !rule.includes('isWithinReadLimit() &&'))).toEqual([]);
});
