import { act, renderHook } from '@testing-library/react-native';
import { getReadSequence } from '../../services/chat/readOutbox';
import { useChatReadStore } from '../../stores/chat/chatReadStore';
import { useMarkRead } from './useMarkRead';

const ADDRESS = { chatId: 'chat', recipientId: 'mira' };
const NEWEST_SEQUENCE = 40;

beforeEach(() => {
  jest.useFakeTimers();
  useChatReadStore.setState({ readSequences: { chat: 5 } });
});
afterEach(() => jest.useRealTimers());

it.each([
  ['moves the read position after the first unread message was on screen', 1, 6, NEWEST_SEQUENCE],
  ['keeps the read position while the first unread message has not been on screen', 1, 7, 5],
  ['keeps the read position while the first unread message is not loaded', 11, 1, 5],
])('%s', (_, oldestLoadedSequence, oldestShownSequence, expectedSequence) => {
  const messages = Array.from({ length: NEWEST_SEQUENCE }, (_, index) => ({ sequence: index + 1, senderId: 'mira' }));
  const options = {
    messages: messages.slice(oldestLoadedSequence - 1),
    visibleSequence: NEWEST_SEQUENCE,
    oldestShownSequence,
  };
  renderHook(() => useMarkRead(ADDRESS, options));

  act(() => jest.runOnlyPendingTimers());

  expect(getReadSequence('chat')).toBe(expectedSequence);
});
