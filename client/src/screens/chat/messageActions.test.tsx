import {
  createUsersWithChat,
  listMessages,
  sendPlan,
  sendPlanResponse,
  sendText,
} from '@nearlight/server/test/messages';
import { callAsModerator, createModerator, reportAndReview } from '@nearlight/server/test/moderation';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking, Platform, Share } from 'react-native';
import {
  chooseAttachment,
  chooseMessageAction,
  openConversation,
  sendTypedText,
  waitForMessages,
} from '../../../test/chat';
import { pressButton, runAccessibilityAction, typeText, waitForRoute } from '../../../test/steps';

const MIRA = { profile: { displayName: 'Mira' } };
const TEXT = 'Flat route or the cliffs?';

async function openChatWithText(text = TEXT) {
  const { sender: mira, recipient: user, chatId } = await createUsersWithChat(MIRA);
  const message = await sendText(mira, chatId, text);
  return { app: await openConversation(user, chatId), user, chatId, message };
}

async function openChatWithPlan() {
  const { sender: mira, recipient: user, chatId } = await createUsersWithChat(MIRA);
  const planMessage = await sendPlan(mira, chatId, { place: 'Lighthouse steps' });
  return { app: await openConversation(user, chatId), mira, chatId, planMessage };
}

async function pickValue(label: 'Day' | 'Time', value: Date) {
  if (Platform.OS === 'ios') return fireEvent(await screen.findByLabelText(label), 'valueChange', {}, value);
  fireEvent.press(await screen.findByHintText(label));
  const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
  act(() => onValueChange({}, value));
}

afterEach(() => jest.clearAllMocks());

describe('a message', () => {
  it('shows a like made offline at once, and sends it later', async () => {
    const { app, user, chatId } = await openChatWithText();
    await app.goOffline();

    await chooseMessageAction(TEXT, 'Like');

    expect(screen.getByLabelText('You like this message')).toBeOnTheScreen();
    await app.goOnline();
    await waitForMessages(chatId, [{ likedById: user.id }]);
  });

  it('is copied', async () => {
    await openChatWithText();

    await chooseMessageAction(TEXT, 'Copy');

    await screen.findByText('Copied');
    expect(setStringAsync).toHaveBeenCalledWith(TEXT);
  });

  it('offers Report to a screen reader', async () => {
    await openChatWithText();

    runAccessibilityAction(screen.getByHintText('From Mira'), 'Report');

    expect(await screen.findByText('Block Mira')).toBeOnTheScreen();
  });

  it('loses its text in a quote when a moderator hides it', async () => {
    const { user, chatId, message } = await openChatWithText();
    await chooseMessageAction(TEXT, 'Reply');
    await sendTypedText('Cliffs');
    await waitForMessages(chatId, [{ quotedMessageId: message.id }], 1);

    const review = await reportAndReview(user, { targetType: 'message', targetId: message.id }, chatId);
    await callAsModerator('hideContent', await createModerator(), { review, reason: 'Spam' });

    expect(await screen.findByLabelText('In reply to: Removed by a moderator')).toBeOnTheScreen();
  });

  it('opens a link only after a confirmation that shows its real host', async () => {
    const url = 'https://bank.example@evil.example/login';
    await openChatWithText(url);

    fireEvent.press(screen.getByRole('link'));

    await screen.findByText('evil.example');
    expect(Linking.openURL).not.toHaveBeenCalled();
    jest.mocked(Linking.openURL).mockResolvedValue(true);
    await pressButton('Open link');
    expect(Linking.openURL).toHaveBeenCalledWith(url);
  });
});

describe('a plan', () => {
  it('is sent with the chosen day, time and place', async () => {
    const { chatId } = await openChatWithText();
    const startsAt = new Date();
    startsAt.setDate(startsAt.getDate() + 3);
    startsAt.setHours(19, 30, 0, 0);
    await chooseAttachment('Plan to meet');

    await pickValue('Day', startsAt);
    await pickValue('Time', new Date(2000, 0, 1, 19, 30));
    await typeText('Place', 'Lighthouse steps');
    await pressButton('Send plan');

    await waitForMessages(chatId, [{ body: 'Lighthouse steps', plan: { startsAt: startsAt.getTime() } }], 1);
  });

  it('names a missing place', async () => {
    await openChatWithText();
    await chooseAttachment('Plan to meet');

    await pressButton('Send plan');

    expect(screen.getByText('Name a place to meet.')).toBeOnTheScreen();
  });

  it('stays cancelled when an acceptance made offline arrives later', async () => {
    const { app, mira, chatId, planMessage } = await openChatWithPlan();
    await app.goOffline();
    await pressButton('Accept');
    await sendPlanResponse(mira, planMessage, 'cancelled');

    await app.goOnline();

    await screen.findByText('This plan has changed or is over, so your answer wasn’t sent.');
    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(await listMessages(chatId)).toHaveLength(2);
  });

  it('is shared with the name, age, time and place', async () => {
    const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openChatWithPlan();

    await pressButton('Tell a friend');

    const message = expect.stringMatching(/^I’m meeting Mira, \d\d, .*\nWhen: .*\d\d:\d\d\nWhere: Lighthouse steps$/);
    expect(shareSpy).toHaveBeenCalledWith({ message });
  });
});

it("links the safety tips from the chat's menu", async () => {
  await openChatWithText();
  await pressButton('Report or block Mira');

  await pressButton('Safety tips');

  await waitForRoute('Legal');
});
