import { getCellId } from '@nearlight/common';
import { extractSignInCode } from '@nearlight/dev/devApi';
import { sentMails } from '@nearlight/server/test/adapters';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { sendText } from '@nearlight/server/test/messages';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import { createNearbyUser } from '@nearlight/server/test/presence';
import { listDeclaredCollections } from '@nearlight/server/test/scanDatabase';
import { listSentSparks } from '@nearlight/server/test/sparks';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { inspect } from 'node:util';
import { sendTypedText, waitForMessages } from '../test/chat';
import { CELL_PATTERN, decodeTokens, findCoordinates, getReceivedText, getSentText } from '../test/privacy';
import { renderApp } from '../test/renderApp';
import { createEmailAddress, signInWithEmail } from '../test/signInSteps';
import { pressButton, typeText } from '../test/steps';
import { getUserId } from './core/authStore';

const FUNCTIONS_LOG_PATH = path.resolve(__dirname, '../../emulators.log');
const FLOW_TIMEOUT_MS = 120_000;
/** The word, or this pair's score of 93 as text or as a JSON value. */
const SCORE_PATTERN = /[sS]core|\b93\s?%|:\s*\\*"?93\\*"?\s*[,}]/;
const MOMENT_TEXT = 'Sunrise swim tomorrow. Brave enough?';
const MESSAGE_TEXT = 'Brave, no. Motivated by cinnamon buns, very.';

// Off the cell's centre, so that the position cannot be derived from the cell.
const position = offsetPosition(createRandomPosition(), 0.3, -0.2);
const email = createEmailAddress();
const other = { email: createEmailAddress(), birthDate: '1991-11-23', cell: getCellId(offsetPosition(position, 0, 3)) };

/** All that one run from sign-up to chat leaves behind, as text. */
const traces = { requests: '', responses: '', storage: '', firestore: '', logs: '' };

async function createOtherUser() {
  await callFunction('requestSignInCode', null, { email: other.email, locale: 'en' });
  const code = extractSignInCode(sentMails.at(-1));
  const { customToken } = await callFunction('verifySignInCode', null, { email: other.email, code, timeZone: 'UTC' });
  const { uid } = JSON.parse(decodeTokens(customToken));
  const user = await createNearbyUser({
    id: uid,
    birthDate: other.birthDate,
    cell: other.cell,
    profile: { displayName: 'Mira', languages: ['es'] },
  });
  await callFunction('createMoment', user, { cell: other.cell, text: MOMENT_TEXT });
  return user;
}

async function pickOptions(...labels: string[]) {
  for (const label of labels) fireEvent.press(await screen.findByLabelText(label));
  await pressButton(/Continue/);
}

async function signUp() {
  await signInWithEmail(email);
  await typeText('Day', '17');
  await typeText('Month', '5');
  await typeText('Year', '1996');
  await pressButton('Continue');
  await pressButton('Yes, that’s right');
  await typeText('Name', 'Sam');
  await pressButton('Continue');
  await typeText('About you', 'Cold lakes.');
  await pressButton('Continue');
  await pickOptions('Hiking', 'Books', 'Coffee');
  await pickOptions('Friendship');
  await pickOptions('Spanish');
  await pressButton('Continue');
  fireEvent.press(await screen.findByLabelText('I accept the terms of use'));
  await pressButton('Join Nearlight');
}

/** Other tests share the database, so only the documents that name one of the users are read. */
async function readDocumentsAbout(userIds: string[]): Promise<string> {
  const snapshots = await Promise.all(listDeclaredCollections().map((id) => database.collectionGroup(id).get()));
  return snapshots
    .flatMap(({ docs }) => docs.map((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()])))
    .filter((text) => userIds.some((userId) => text.includes(userId)))
    .join('\n');
}

beforeAll(async () => {
  // The harness does this before each test, which is too late for this hook.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const consoleSpies = (['log', 'info', 'warn', 'error'] as const).map((level) => jest.spyOn(console, level));
  const logOffset = readFileSync(FUNCTIONS_LOG_PATH, 'utf8').length;
  const otherUser = await createOtherUser();
  const app = await renderApp({ position });

  await signUp();
  const card = await screen.findByLabelText(/^Mira, .*93% match/);
  app.navigate('Tabs', { screen: 'Moments' });
  await screen.findByText(MOMENT_TEXT);
  app.navigate('Tabs', { screen: 'Pulse' });
  fireEvent.press(card);
  await pressButton('Send Spark');

  const user = { id: getUserId() };
  await waitFor(async () => expect(await listSentSparks(user)).toHaveLength(1));
  const [spark] = await listSentSparks(user);
  const { chatId } = await callFunction('acceptSpark', otherUser, { sparkId: spark.id });
  await sendText(otherUser, chatId, 'Hello from the jetty');
  await pressButton('Open chat');
  await screen.findByText('Hello from the jetty');
  await sendTypedText(MESSAGE_TEXT);
  await waitForMessages(chatId, [{ body: MESSAGE_TEXT }], 1);

  traces.requests = getSentText(app.network.exchanges);
  traces.responses = getReceivedText(app.network.exchanges);
  traces.storage = decodeTokens(JSON.stringify(await app.readStorage()));
  traces.firestore = await readDocumentsAbout([user.id, otherUser.id]);
  const consoleCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  traces.logs = readFileSync(FUNCTIONS_LOG_PATH, 'utf8').slice(logOffset) + inspect(consoleCalls, { depth: 5 });
}, FLOW_TIMEOUT_MS);

describe('from sign-up to chat', () => {
  it.each([
    ['requests', MESSAGE_TEXT],
    ['responses', MOMENT_TEXT],
    ['storage', 'Mira'],
    ['firestore', other.cell],
    ['logs', 'Callable request'],
  ])('the trace of %s covers the flow', (traceName, expectedText) => {
    expect(traces[traceName]).toContain(expectedText);
  });

  it.each(Object.keys(traces))('leaves no coordinates in %s', (traceName) => {
    expect(findCoordinates(traces[traceName], position)).toEqual([]);
  });

  it.each(Object.keys(traces))('leaves no match score in %s', (traceName) => {
    expect(SCORE_PATTERN.exec(traces[traceName])?.[0]).toBeUndefined();
  });

  it.each(['responses', 'storage', 'logs'])('leaves no cell in %s', (traceName) => {
    expect(CELL_PATTERN.exec(traces[traceName])?.[0]).toBeUndefined();
  });

  it.each(['responses', 'storage'])("leaves neither the other user's birth date nor address in %s", (traceName) => {
    expect([other.birthDate, other.email].filter((text) => traces[traceName].includes(text))).toEqual([]);
  });

  it("leaves neither an address nor a user's text in the logs", () => {
    expect([email, other.email, MESSAGE_TEXT].filter((text) => traces.logs.includes(text))).toEqual([]);
  });
});
