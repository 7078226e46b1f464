import { getCellId, SAFETY_LIST_PAGE_SIZE } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { sendText } from '@nearlight/server/test/messages';
import { seedBlocks, seedEndedChats } from '@nearlight/server/test/moderation';
import { seedMoment } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { trackPolls } from '../../../test/polls';
import { renderApp } from '../../../test/renderApp';
import {
  confirmBlock,
  createScenario,
  listBlocks,
  listReports,
  MENU_LABEL,
  MOMENT_TEXT,
  openMomentMenu,
  sendReport,
} from '../../../test/safetySheet';
import { pressButton, typeText, waitForRoute, showAllRows } from '../../../test/steps';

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

describe('a Moment whose author is in no live list, and blocks the viewer', () => {
  const OTHER_MOMENT_TEXT = 'Chess in the park';

  async function showStaleMoments() {
    const position = createRandomPosition();
    const [user, author] = await Promise.all([createUser(), createUser({ profile: { displayName: 'Mira' } })]);
    for (const text of [MOMENT_TEXT, OTHER_MOMENT_TEXT]) await seedMoment(author, { text, cell: getCellId(position) });
    const app = await renderApp({ user, position });
    await app.navigate('Tabs', { screen: 'Moments' });
    await screen.findByText(MOMENT_TEXT);
    await callFunction('blockUser', author, { userId: user.id });
    return app;
  }

  afterEach(() => jest.restoreAllMocks());

  it('goes within a minute while it is on screen', async () => {
    const runPolls = trackPolls();
    await showStaleMoments();

    runPolls();

    await screen.findByText('It’s quiet around here');
  });

  it('goes when the viewer returns to the tab', async () => {
    const app = await showStaleMoments();
    await app.navigate('Tabs', { screen: 'Chats' });

    await app.navigate('Tabs', { screen: 'Moments' });

    await screen.findByText('It’s quiet around here');
  });

  it('goes with the author’s other Moments when a reply is rejected', async () => {
    await showStaleMoments();
    fireEvent.press(screen.getAllByRole('button', { name: /^Reply/ })[0]);
    await typeText('Your reply', 'Count me in');

    await pressButton('Send reply');

    await screen.findByText('It’s quiet around here', { includeHiddenElements: true });
  });
});

describe('the blocked list', () => {
  const OLDEST_NAME = `Blocked ${SAFETY_LIST_PAGE_SIZE + 1}`;

  async function openSecondPage() {
    const user = await createUser();
    await seedBlocks(user, SAFETY_LIST_PAGE_SIZE + 1);
    await (await renderApp({ user })).navigate('BlockedList');
    await screen.findByText('Blocked 1');
    await pressButton('Show older');
    showAllRows('blocked-list');
  }

  it('loads an older page, whose blocks can be lifted', async () => {
    await openSecondPage();
    await pressButton(`Unblock ${OLDEST_NAME}`);

    fireEvent.press(screen.getByLabelText('Unblock'));

    await screen.findByText(`You unblocked ${OLDEST_NAME}`);
    expect(screen.queryByText(OLDEST_NAME)).not.toBeOnTheScreen();
  });
});

describe('an ended conversation', () => {
  it('is reachable past the first page', async () => {
    const user = await createUser();
    await seedEndedChats(user, SAFETY_LIST_PAGE_SIZE + 1);
    await (await renderApp({ user })).navigate('EndedConversations');

    await pressButton('Show older');

    await waitFor(() => expect(screen.getAllByText('Report').length).toBe(SAFETY_LIST_PAGE_SIZE + 1));
  });

  it("shows its end time and the user's own last message", async () => {
    const { user, mira } = await createScenario();
    const chatId = await createChat(user, mira);
    await sendText(user, chatId, 'Please stop');
    await callFunction('blockUser', mira, { userId: user.id });

    await (await renderApp({ user })).navigate('EndedConversations');

    expect(await screen.findByText('Please stop')).toBeOnTheScreen();
    expect(screen.getByText(/^Ended .*\d:\d\d/)).toBeOnTheScreen();
  });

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
