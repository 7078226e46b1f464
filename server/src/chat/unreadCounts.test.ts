import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { createChat } from '../../test/chats';
import { callFunction } from '../../test/context';
import { getChatSummary, sendText } from '../../test/messages';
import { createUser } from '../../test/users';

const userIndexArbitrary = fc.constantFrom(0, 1);

/** `offset` counts back from the newest message for a read, and from the newest request for a retry. */
const stepArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('send'), userIndex: userIndexArbitrary }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('read'), userIndex: userIndexArbitrary, offset: fc.nat(3) }) },
  { weight: 1, arbitrary: fc.record({ type: fc.constant('retry'), offset: fc.nat(5) }) },
);

it("keeps unreadCount equal to the other user's messages after readSequence in any interleaving", async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 6, maxLength: 12 }), async (steps) => {
    const users = await Promise.all([createUser(), createUser()]);
    const chatId = await createChat(users[0], users[1]);
    const senderIndexes: number[] = [];
    const readSequences = [0, 0];
    const requests: (() => Promise<unknown>)[] = [];

    for (const step of steps) {
      const overrides = { requestId: randomUUID() };
      if (step.type === 'send') {
        senderIndexes.push(step.userIndex);
        requests.push(() => sendText(users[step.userIndex], chatId, 'Hello', overrides));
      }
      if (step.type === 'read') {
        const sequence = Math.max(0, senderIndexes.length - step.offset);
        readSequences[step.userIndex] = Math.max(readSequences[step.userIndex], sequence);
        requests.push(() => callFunction('markChatRead', users[step.userIndex], { chatId, sequence }, overrides));
      }
      await requests.at(step.type === 'retry' ? -1 - step.offset : -1)?.();

      const summaries = await Promise.all(users.map((user) => getChatSummary(user, chatId)));
      const expectedCounts = readSequences.map(
        (readSequence, userIndex) => senderIndexes.slice(readSequence).filter((index) => index !== userIndex).length,
      );
      expect(summaries.map(({ unreadCount }) => unreadCount)).toEqual(expectedCounts);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 12 });
});
