import { MINUTE_MS } from '@nearlight/common';
import { act, renderHook } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { sentSparkList } from '../../services/sparks/sparkLists';
import { usePushStore } from '../../stores/notifications/pushStore';
import { usePushOfferVisibility } from './usePushOfferVisibility';

jest.mock('../../navigation/navigationRef', () => ({
  navigationRef: { isReady: () => true, addListener: () => () => {}, getCurrentRoute: jest.fn() },
}));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it.each([
  ['on Pulse', { name: 'Pulse' }, 0, false],
  ['on Chats', { name: 'Chats' }, 0, true],
  ["on the recipient's profile", { name: 'ProfileDetail', params: { userId: 'recipient' } }, 0, true],
  [
    "on the recipient's profile later",
    { name: 'ProfileDetail', params: { userId: 'recipient' } },
    10 * MINUTE_MS,
    false,
  ],
  ['on another profile', { name: 'ProfileDetail', params: { userId: 'other' } }, 0, false],
])('decides whether to offer push after a Spark %s', (_, route, sparkAgeMs, isVisible) => {
  usePushStore.setState({ permission: 'requestable' });
  sentSparkList.useStore.setState({ items: [{ toId: 'recipient', createdAt: Date.now() - sparkAgeMs }] });
  navigationRef.getCurrentRoute.mockReturnValue(route);
  const { result } = renderHook(usePushOfferVisibility);

  act(() => jest.runOnlyPendingTimers());

  expect(result.current.isVisible).toBe(isVisible);
});
