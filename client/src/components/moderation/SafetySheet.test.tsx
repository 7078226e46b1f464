import { getAreaId, getCellId } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { sendText } from '@nearlight/server/test/messages';
import { seedMoment } from '@nearlight/server/test/moments';
import { createReplyNotification } from '@nearlight/server/test/notifications';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';

const MOMENT_TEXT = 'Sunrise swim tomorrow. Brave enough?';
const MENU_LABEL = 'Report or block Mira';
const NOTE_LABEL = 'Anything to add? (optional)';

/** Mira is nearby and has a Moment. */
async function createScenario() {
  const position = createRandomPosition();
  const cell = getCellId(position);
  const [user, mira] = await Promise.all([createUser(), createNearbyUser({ cell, profile: { displayName: 'Mira' } })]);
  const moment = await seedMoment(mira, { text: MOMENT_TEXT, cell, areaId: getAreaId(cell) });
  return { user, mira, moment, position };
}

/** Mira also has an unread message in a chat, and is on Pulse, Moments and Chats, in that order. */
async function showMiraEverywhere() {
  const scenario = await createScenario();
  const chatId = await createChat(scenario.user, scenario.mira);
  await sendText(scenario.mira, chatId, 'Tea or coffee?');
  const app = await renderApp(scenario);
  await screen.findAllByRole('button', { name: /^Mira, / });
  await app.navigate('Tabs', { screen: 'Moments' });
  await screen.findByText(MOMENT_TEXT);
  await app.navigate('Tabs', { screen: 'Chats' });
  await screen.findByText('Tea or coffee?');
  return { ...scenario, app, chatId };
}

async function openMomentMenu() {
  const scenario = await createScenario();
  const app = await renderApp(scenario);
  await app.navigate('Tabs', { screen: 'Moments' });
  await pressButton(MENU_LABEL);
  return { ...scenario, app };
}

async function confirmBlock() {
  await pressButton('Block Mira');
  await pressButton('Block');
}

async function sendReport(reason = 'Harassment or hate') {
  await pressButton(reason);
  await pressButton('Send report');
}

async function listDocuments(collection: string, field: string, userId: string) {
  return (await database.collection(collection).where(field, '==', userId).get()).docs.map((doc) => doc.data());
}

const listReports = (user) => listDocuments('reports', 'reporterId', user.id);
const listBlocks = (user) => listDocuments('blocks', 'blockerId', user.id);

function waitUntilStorageOmitsMira(app) {
  return waitFor(async () => expect(JSON.stringify(await app.readStorage())).not.toMatch(/Mira|Sunrise swim|Tea or/));
}

describe('a block', () => {
  it('acceptance 10: A blocks B, and A appears nowhere in B’s Pulse, Moments and Chats', async () => {
    const { app, user, mira } = await showMiraEverywhere();

    await callFunction('blockUser', mira, { userId: user.id });

    await screen.findByText('No chats yet');
    await app.navigate('Tabs', { screen: 'Moments' });
    await screen.findByText('It’s quiet around here');
    await app.navigate('Tabs', { screen: 'Pulse' });
    await screen.findByText('Nobody nearby right now');
    expect(screen.queryAllByText(/Mira/, { includeHiddenElements: true })).toHaveLength(0);
  });

  it('clears the blocked user’s saved caches without a visit to each screen', async () => {
    const { app, user, mira } = await showMiraEverywhere();

    await callFunction('blockUser', mira, { userId: user.id });

    await waitUntilStorageOmitsMira(app);
  });

  it('from a conversation leaves it, and clears the blocker’s saved caches', async () => {
    const { app, chatId } = await showMiraEverywhere();
    await app.navigate('Conversation', { chatId });
    await pressButton(MENU_LABEL);

    await confirmBlock();

    await waitForRoute('Chats');
    await waitUntilStorageOmitsMira(app);
  });

  it('hides the Moment at once offline, and reaches the server after a restart', async () => {
    const { app, user, mira } = await openMomentMenu();
    await app.goOffline();

    await confirmBlock();

    expect(screen.queryByText(MOMENT_TEXT)).not.toBeOnTheScreen();
    await app.restart();
    await app.goOnline();
    await waitFor(async () => expect(await listBlocks(user)).toMatchObject([{ blockedId: mira.id }]));
  });

  it('is lifted from the blocked list', async () => {
    const scenario = await createScenario();
    await callFunction('blockUser', scenario.user, { userId: scenario.mira.id });
    const app = await renderApp(scenario);
    await app.navigate('Settings');
    await pressButton('Blocked people');

    await pressButton('Unblock Mira');
    fireEvent.press(screen.getByLabelText('Unblock'));

    await screen.findByText('You haven’t blocked anyone');
    await app.navigate('Tabs', { screen: 'Moments' }, { pop: true });
    await screen.findByText(MOMENT_TEXT);
  });
});

describe('a report', () => {
  it('cannot be sent before a reason is chosen', async () => {
    await openMomentMenu();

    await pressButton('Report this Moment');

    expect(screen.queryByRole('button', { name: 'Send report' })).not.toBeOnTheScreen();
  });

  it('of a Moment stores the reason and the note', async () => {
    const { user, moment } = await openMomentMenu();
    await pressButton('Report this Moment');
    await pressButton('Spam or scam');
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Asked me for money');

    await pressButton('Send report');

    await screen.findByText('Thanks for telling us');
    expect(await listReports(user)).toMatchObject([
      { targetType: 'moment', targetId: moment.id, reason: 'spam', note: 'Asked me for money' },
    ]);
  });

  it('offers a block afterwards', async () => {
    const { user } = await openMomentMenu();
    await pressButton('Report Mira');
    await sendReport();
    await screen.findByText('Thanks for telling us');

    await pressButton('Block Mira');

    await waitFor(async () => expect(await listBlocks(user)).toHaveLength(1));
  });

  it('keeps its note after a lost response, and is stored once', async () => {
    const { app, user } = await openMomentMenu();
    await pressButton('Report Mira');
    await pressButton('Something else');
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Followed me home');
    const stopFailures = app.network.failRequests('createReport', 'dropResponse');
    await pressButton('Send report');
    await screen.findByText('No connection. Check your network and try again.');
    stopFailures();

    await pressButton('Send report');

    await screen.findByText('Thanks for telling us');
    expect(await listReports(user)).toMatchObject([{ note: 'Followed me home' }]);
  });

  it('names the limit of a note that is too long', async () => {
    await openMomentMenu();
    await pressButton('Report Mira');
    await pressButton('Something else');

    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'a'.repeat(501));

    expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  it('asks before it discards a note', async () => {
    await openMomentMenu();
    await pressButton('Report Mira');
    await pressButton('Something else');
    fireEvent.changeText(screen.getByLabelText(NOTE_LABEL), 'Followed me home');

    await pressButton('Close');
    await pressButton('Keep writing');

    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Followed me home');
  });

  it.each([
    { targetType: 'spark', row: 'Report this Spark', cause: (user, mira) => createSpark(mira, user) },
    { targetType: 'momentReply', row: 'Report this reply', cause: createReplyNotification, text: /spare racket/ },
  ])('from a notification names targetType=$targetType', async ({ targetType, row, cause, text = /^Mira sent/ }) => {
    const scenario = await createScenario();
    await cause(scenario.user, scenario.mira);
    await (await renderApp(scenario)).navigate('Notifications');
    await screen.findByText(text);
    await pressButton(MENU_LABEL);
    await pressButton(row);

    await sendReport();

    await waitFor(async () => expect(await listReports(scenario.user)).toMatchObject([{ targetType }]));
  });
});

describe('an ended conversation', () => {
  it('results from Unmatch, which blocks nobody', async () => {
    const { app, user, chatId } = await showMiraEverywhere();
    await app.navigate('Conversation', { chatId });
    await pressButton(MENU_LABEL);
    await pressButton('Unmatch');

    await pressButton('Unmatch');

    await screen.findByText('No chats yet');
    expect(await listBlocks(user)).toEqual([]);
  });

  it('can be reported by the user who was blocked', async () => {
    const scenario = await createScenario();
    const { user, mira } = scenario;
    await sendText(mira, await createChat(user, mira), 'Tea or coffee?');
    await callFunction('blockUser', mira, { userId: user.id });
    await (await renderApp(scenario)).navigate('Help');
    await pressButton('Ended conversations');
    await pressButton(/^Report: Ended/);

    await sendReport();

    await screen.findByText('Reported');
    expect(await listReports(user)).toMatchObject([
      { authorId: mira.id, evidence: { entries: [{ text: 'Tea or coffee?' }] } },
    ]);
  });
});
