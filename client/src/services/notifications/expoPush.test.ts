import { createTestPushMessage } from '@nearlight/server/test/createTestPushMessage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { expoPush } from './expoPush';

jest.mock('expo-notifications', () => ({
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocked = jest.mocked(Notifications);
const { data } = createTestPushMessage('nearby');
const labels = { sparkAction: 'Spark', channels: [{ kind: 'message' as const, name: 'Messages' }] };

const createNotification = (content: object) => ({ request: { identifier: 'id', content: { data: content } } });

beforeEach(() => {
  jest.clearAllMocks();
  mocked.getLastNotificationResponse.mockReturnValue(null);
});

it('registers a Spark button that opens the app', async () => {
  await expoPush.configure(labels);

  expect(mocked.setNotificationCategoryAsync).toHaveBeenCalledWith('spark', [
    { identifier: 'spark', buttonTitle: 'Spark', options: expect.objectContaining({ opensAppToForeground: true }) },
  ]);
});

it('creates a channel for each kind on Android only', async () => {
  await expoPush.configure(labels);

  const expectedCalls = Platform.OS === 'android' ? [['message', { name: 'Messages', importance: 6 }]] : [];
  expect(mocked.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'requestable' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('maps granted=$granted, canAskAgain=$canAskAgain to $expected', async ({ expected, ...status }) => {
  mocked.getPermissionsAsync.mockResolvedValue(status);

  expect(await expoPush.getPermission()).toBe(expected);
});

it('emits the action that launched the app to its listener only, and clears it', () => {
  mocked.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: 'spark',
    notification: createNotification(data),
  });
  const [onOpen, onSpark] = [jest.fn(), jest.fn()];

  expoPush.onAction('open', onOpen);
  expoPush.onAction('spark', onSpark);

  expect(onOpen).not.toHaveBeenCalled();
  expect(onSpark.mock.calls).toEqual([[data]]);
  expect(mocked.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it('ignores a response whose data is not a push of this app', () => {
  const onSpark = jest.fn();
  expoPush.onAction('spark', onSpark);
  const [handleResponse] = mocked.addNotificationResponseReceivedListener.mock.calls[0];

  handleResponse({ actionIdentifier: 'spark', notification: createNotification({ actorId: 'not-an-id' }) });

  expect(onSpark).not.toHaveBeenCalled();
});

it('passes on a tapped push of a later version with kind=unknown', () => {
  const onOpen = jest.fn();
  mocked.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
    notification: createNotification({ ...data, kind: 'eventInvitation' }),
  });

  expoPush.onAction('open', onOpen);

  expect(onOpen.mock.calls).toEqual([[{ ...data, kind: 'unknown' }]]);
});

it.each([true, false])('sets shouldShowBanner to the result of the listener, %s', async (isShown) => {
  expoPush.onReceive(() => isShown);
  const [{ handleNotification }] = mocked.setNotificationHandler.mock.calls[0];

  expect(await handleNotification(createNotification(data))).toMatchObject({ shouldShowBanner: isShown });
});

describe('a notification that arrives in the foreground', () => {
  const content = { title: 'Mira', body: 'Is nearby', data, categoryIdentifier: 'spark' };

  function receiveNotification(trigger) {
    expoPush.onReceive(() => true);
    for (const [listener] of mocked.addNotificationReceivedListener.mock.calls) {
      listener({ request: { identifier: 'id', content, trigger } });
    }
  }

  it('is posted locally with its channel and Spark button on Android only', () => {
    receiveNotification({ type: 'push' });

    const expectedRequest = { identifier: 'id', content, trigger: { channelId: 'nearby' } };
    expect(mocked.scheduleNotificationAsync.mock.calls).toEqual(Platform.OS === 'android' ? [[expectedRequest]] : []);
  });

  it("is not posted again when it is Android's local copy", () => {
    receiveNotification({ channelId: 'nearby' });

    expect(mocked.scheduleNotificationAsync).not.toHaveBeenCalled();
  });
});
