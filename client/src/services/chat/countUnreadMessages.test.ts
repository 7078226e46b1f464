import fc from 'fast-check';
import { countUnreadMessages } from './countUnreadMessages';

const buildMessages = (senderIds) => senderIds.map((senderId, index) => ({ senderId, sequence: index + 1 }));
const countReceivedAfter = (messages, sequence) =>
  messages.slice(sequence).filter(({ senderId }) => senderId === 'other').length;

it("counts the other user's messages after the later of both read positions", () => {
  const senderIdsArbitrary = fc.array(fc.constantFrom('me', 'other'), { minLength: 1, maxLength: 12 });

  fc.assert(
    fc.property(senderIdsArbitrary, fc.nat(12), fc.nat(12), (senderIds, readSequence, localReadSequence) => {
      const messages = buildMessages(senderIds);
      const unreadCount = countReceivedAfter(messages, readSequence);
      const summary = { otherUserId: 'other', lastMessage: messages.at(-1), unreadCount, readSequence };

      expect(countUnreadMessages(summary, localReadSequence, messages)).toBe(
        countReceivedAfter(messages, Math.max(readSequence, localReadSequence)),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('corrects the count that version 1.1.0 stored for crossed messages', () => {
  const summary = {
    otherUserId: 'other',
    lastMessage: { senderId: 'me', sequence: 2 },
    unreadCount: 1,
    readSequence: 1,
  };

  expect(countUnreadMessages(summary)).toBe(0);
});
