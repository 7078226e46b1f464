import { DAY_MS, getCellId, MESSAGE_PAGE_SIZE, PULSE_PAGE_SIZE } from '@nearlight/common';
import { getProfiles } from '@nearlight/server/src/profile/collections';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { listMessages, seedTexts, sendText } from '@nearlight/server/test/messages';
import { callAsModerator, createModerator, reportAndReview } from '@nearlight/server/test/moderation';
import { seedMoment } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createNearbyUser, createNearbyUsers } from '@nearlight/server/test/presence';
import { createSpark, listSentSparks } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { author, cell, MOMENT_TEXT, openMoments, position, viewer, waitUntilAbsent } from '../test/moments';
import { trackPolls } from '../test/polls';
import { renderApp } from '../test/renderApp';
import { pressButton } from '../test/steps';
import { blockUser } from './services/moderation/blocking';
import { momentFeed } from './services/moments/momentFeed';
import { pulseList } from './services/pulse/pulseList';
import { receivedSparkList } from './services/sparks/sparkLists';
import { submitSpark } from './services/sparks/submitSpark';
import { getConversation } from './stores/chat/conversationStore';

afterEach(() => jest.restoreAllMocks());

const getPulseIds = () => pulseList.useStore.getState().items.map(({ userId }) => userId);
const goInvisible = (userId) => callFunction('updatePaidSettings', { id: userId }, { invisible: true });

async function hideContent(target, chatId?) {
  const review = await reportAndReview(viewer, target, chatId);
  await callAsModerator('hideContent', await createModerator(), { review, reason: 'Spam' });
}

describe('a Moment', () => {
  async function openScrolledFeed() {
    const moment = await seedMoment(author, { cell, text: MOMENT_TEXT });
    const app = await openMoments();
    await screen.findByText(MOMENT_TEXT);
    const nativeEvent = { contentOffset: { x: 0, y: 300 }, layoutMeasurement: {}, contentSize: {} };
    fireEvent.scroll(screen.getByTestId('moment-feed'), { nativeEvent });
    return { app, moment };
  }

  it('is replaced by those of the new area after a long move, also in a scrolled feed', async () => {
    const { app } = await openScrolledFeed();
    const newPosition = createRandomPosition();
    await seedMoment(author, { cell: getCellId(newPosition), text: 'Another city' });

    act(() => app.fakes.locationSource.setState({ position: newPosition }));

    await screen.findByText('Another city');
    expect(screen.queryByText(MOMENT_TEXT)).not.toBeOnTheScreen();
  });

  it.each([
    ['its author deletes it', ({ id }) => callFunction('deleteMoment', author, { momentId: id })],
    ['a moderator hides it', ({ id }) => hideContent({ targetType: 'moment', targetId: id })],
  ])('leaves a scrolled feed at the next poll when %s', async (_, removeMoment) => {
    const runPolls = trackPolls();
    const { moment } = await openScrolledFeed();
    await removeMoment(moment);

    runPolls();

    await waitUntilAbsent(MOMENT_TEXT);
  });
});

it('removes a hidden message from an older page of an open chat', async () => {
  const chatId = await createChat(viewer, author);
  await seedTexts(chatId, author, MESSAGE_PAGE_SIZE + 1);
  await (await renderApp({ user: viewer })).navigate('Conversation', { chatId });
  fireEvent(await screen.findByTestId('message-list'), 'endReached');
  await waitFor(() => expect(getConversation(chatId).messages).toHaveLength(MESSAGE_PAGE_SIZE + 1));
  const [oldestMessage] = await listMessages(chatId);

  await hideContent({ targetType: 'message', targetId: oldestMessage.id }, chatId);

  await waitFor(() => expect(getConversation(chatId).messages[0]).toMatchObject({ id: oldestMessage.id, body: null }));
});

describe('a user who goes invisible', () => {
  it('leaves a later Pulse page at the next poll', async () => {
    const runPolls = trackPolls();
    await createNearbyUsers(PULSE_PAGE_SIZE + 1, () => ({ cell, tier: 'pro' }));
    await renderApp({ user: viewer, position });
    await pressButton('Show more people');
    await waitFor(() => expect(getPulseIds()).toHaveLength(PULSE_PAGE_SIZE + 1));
    const lastUserId = getPulseIds().at(-1);
    await goInvisible(lastUserId);

    runPolls();

    await waitFor(() => expect(getPulseIds()).not.toContain(lastUserId));
  });

  it('leaves the Split pair on screen at the next poll', async () => {
    const runPolls = trackPolls();
    const [neighbour] = await createNearbyUsers(2, () => ({ cell, tier: 'pro' }));
    await (await renderApp({ user: viewer, position })).navigate('Tabs', { screen: 'Split' });
    await screen.findAllByLabelText(/^Pick /);
    await goInvisible(neighbour.id);

    runPolls();

    await screen.findByText('Split takes two');
  });
});

it('shows an edit when a profile with a cached card is opened', async () => {
  const neighbour = await createNearbyUser({ cell });
  const app = await renderApp({ user: viewer, position });
  await waitFor(() => expect(getPulseIds()).toEqual([neighbour.id]));
  await callFunction('saveProfile', neighbour, { bio: 'Edited just now' });

  await app.navigate('ProfileDetail', { userId: neighbour.id, source: 'pulse', band: 1 });

  await screen.findByText('Edited just now');
});

describe('a user who becomes available again', () => {
  it('returns to the Sparks inbox at the next poll after a restored profile', async () => {
    const runPolls = trackPolls();
    await createSpark(author, viewer);
    await getProfiles(database).doc(author.id).update({ moderationState: 'hidden' });
    await (await renderApp({ user: viewer })).navigate('Sparks');
    await screen.findByText('No Sparks waiting');
    await getProfiles(database).doc(author.id).update({ moderationState: 'ok' });

    runPolls();

    await screen.findByText(/^Mira, /);
  });

  it('returns to Chats when the account is reinstated', async () => {
    await sendText(author, await createChat(viewer, author), 'Tea or coffee?');
    await (await renderApp({ user: viewer })).navigate('Tabs', { screen: 'Chats' });
    await screen.findByText('Tea or coffee?');
    const moderator = await createModerator();
    const review = await reportAndReview(viewer, { targetType: 'user', targetId: author.id });
    await callAsModerator('suspendUser', moderator, { userId: author.id, review, reason: 'Spam' });
    await screen.findByText('No chats yet');

    await callAsModerator('reinstateUser', moderator, { userId: author.id, reason: 'A mistake' });

    await screen.findByRole('button', { name: /^Mira, / });
  });
});

it('keeps a user out of Pulse while their block is queued', async () => {
  const neighbour = await createNearbyUser({ cell });
  const { network } = await renderApp({ user: viewer, position });
  await waitFor(() => expect(getPulseIds()).toEqual([neighbour.id]));
  network.holdRequests('blockUser');
  act(() => blockUser({ userId: neighbour.id }, 'Mira'));

  const arrival = await createUser();
  await callFunction('sendHeartbeat', arrival, { cell });

  await waitFor(() => expect(getPulseIds()).toEqual([arrival.id]));
});

it('sends a queued Spark while an earlier one is unanswered', async () => {
  const otherUser = await createUser();
  const { network } = await renderApp({ user: viewer });
  network.holdRequests('sendSpark');
  act(() => submitSpark({ userId: author.id, source: 'pulse', band: 1 }));
  await waitFor(() => expect(network.getRequests('sendSpark')).toHaveLength(1));
  network.failRequests('sendSpark', 'dropRequest', 0);

  act(() => submitSpark({ userId: otherUser.id, source: 'pulse', band: 1 }));

  await waitFor(async () => expect(await listSentSparks(viewer)).toMatchObject([{ toId: otherUser.id }]));
});

it('keeps a Spark and a Moment with a day left on a phone whose clock is two days fast', async () => {
  const expiresAt = Date.now() + DAY_MS;
  await seedMoment(author, { cell, text: MOMENT_TEXT, expiresAt });
  await database.doc(`sparks/${await createSpark(author, viewer)}`).update({ expiresAt });
  const getRealTime = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 2 * DAY_MS);

  const app = await openMoments();
  await screen.findByText(MOMENT_TEXT);
  await app.restart(app.goOffline);

  await screen.findByRole('button', { name: 'Sparks, 1 new' });
  expect(momentFeed.useStore.getState().items).toHaveLength(1);
});

it('marks the Sparks inbox as out of date when its listener fails', async () => {
  await createSpark(author, viewer);
  await (await renderApp({ user: viewer })).navigate('Sparks');
  await screen.findByText(/^Mira, /);

  act(() => receivedSparkList.useStore.setState({ error: new Error('The listener failed.') }));

  expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
});
