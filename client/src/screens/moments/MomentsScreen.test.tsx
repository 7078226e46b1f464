import { DAY_MS, getCellId, HOUR_MS, MINUTE_MS, MOMENTS_PAGE_SIZE } from '@nearlight/common';
import { callFunction } from '@nearlight/server/test/context';
import { BLOCKED_WORD } from '@nearlight/server/test/fixedModeration';
import { seedMoment, seedMomentsOfManyAuthors } from '@nearlight/server/test/moments';
import { offsetPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { author, cell, MOMENT_TEXT, openMoments, position, viewer, waitUntilAbsent } from '../../../test/moments';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { useLocationStore } from '../../stores/pulse/locationStore';

afterEach(() => jest.restoreAllMocks());

async function postMoment(text) {
  await pressButton('New Moment');
  fireEvent.changeText(screen.getByLabelText('Your Moment'), text);
  await pressButton('Post Moment');
}

async function readSavedText(app) {
  return Object.values(await app.readStorage()).join();
}

describe('the feed', () => {
  it('acceptance 3: omits a Moment that was created 7 days and 1 hour ago', async () => {
    await seedMoment(author, { cell, text: 'Last week’s plan', createdAt: Date.now() - 7 * DAY_MS - HOUR_MS });
    await seedMoment(author, { cell, text: MOMENT_TEXT });

    await openMoments();

    await screen.findByText(MOMENT_TEXT);
    expect(screen.queryByText('Last week’s plan')).toBeNull();
  });

  it("shows a Moment's band and time left, and receives no cell", async () => {
    const momentCell = getCellId(offsetPosition(position, 3));
    await seedMoment(author, { cell: momentCell, createdAt: Date.now() - 2 * DAY_MS - MINUTE_MS });

    const { network } = await openMoments();

    expect(await screen.findByRole('button', { name: 'under 5 km' })).toBeOnTheScreen();
    expect(screen.getByText('· 2 days ago')).toBeOnTheScreen();
    expect(screen.getByText('5 days left')).toBeOnTheScreen();
    expect(JSON.stringify(network.exchanges)).not.toContain(momentCell);
  });

  it('shows the saved copy after an offline restart', async () => {
    await seedMoment(author, { cell, text: MOMENT_TEXT });
    const app = await openMoments();
    await screen.findByText(MOMENT_TEXT);

    await app.restart(app.goOffline);
    app.navigate('Tabs', { screen: 'Moments' });

    expect(await screen.findByText(MOMENT_TEXT)).toBeOnTheScreen();
    expect(screen.getAllByText('You’re offline')).not.toHaveLength(0);
  });

  it('keeps the saved copy on screen when the phone gets no fix offline', async () => {
    await seedMoment(author, { cell, text: MOMENT_TEXT });
    const app = await openMoments();
    await screen.findByText(MOMENT_TEXT);
    await app.goOffline();

    act(() => useLocationStore.setState({ cell: null, problem: 'noFix' }));

    expect(screen.getByText(MOMENT_TEXT)).toBeOnTheScreen();
  });

  it('explains that distances are approximate on a tap on a band', async () => {
    await seedMoment(author, { cell });
    await openMoments();

    fireEvent.press(await screen.findByText('under 1 km'));

    expect(await screen.findByText('Distances are approximate')).toBeOnTheScreen();
  });

  it('removes a Moment from the screen and the saved copy when it expires offline', async () => {
    const app = await renderApp({ user: viewer, position });
    const expiresAt = Date.now() + 5 * MINUTE_MS;
    await seedMoment(author, { cell, text: MOMENT_TEXT, expiresAt });
    app.navigate('Tabs', { screen: 'Moments' });
    await screen.findByText(MOMENT_TEXT);

    await app.goOffline();
    await app.moveToBackground();
    jest.spyOn(Date, 'now').mockReturnValue(expiresAt);
    await app.moveToForeground();

    await waitUntilAbsent(MOMENT_TEXT);
    await waitFor(async () => expect(await readSavedText(app)).not.toContain(MOMENT_TEXT));
  });

  it('requests the next page at the end of the list', async () => {
    await seedMomentsOfManyAuthors(MOMENTS_PAGE_SIZE + 1, { cell });
    await openMoments();

    await pressButton('Look for older Moments');

    expect(await screen.findByText('That’s everything from the last 7 days')).toBeOnTheScreen();
  });

  it("removes a blocked author's Moment from the screen and the saved copy", async () => {
    await seedMoment(author, { cell, text: MOMENT_TEXT });
    const app = await openMoments();

    await pressButton('Report or block Mira');
    await pressButton('Block Mira');
    await pressButton('Block');

    await waitUntilAbsent(MOMENT_TEXT);
    await waitFor(async () => expect(await readSavedText(app)).not.toContain(MOMENT_TEXT));
  });
});

describe('the composer', () => {
  it('adds the posted text to the feed unchanged', async () => {
    const text = '<script> $t(moments.title) {{name}}\nSecond line';
    await openMoments();

    await postMoment(text);

    await screen.findByText('7 days left');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('keeps the text when moderation rejects it', async () => {
    await openMoments();

    await postMoment(BLOCKED_WORD);

    expect(await screen.findByText("This content can't be posted")).toBeOnTheScreen();
    expect(screen.getByLabelText('Your Moment')).toHaveDisplayValue(BLOCKED_WORD);
  });

  it('names the limit for 281 characters without a request', async () => {
    const { network } = await openMoments();

    await postMoment('a'.repeat(281));

    expect(await screen.findByText('Use at most 280 characters.')).toBeOnTheScreen();
    expect(network.getRequests('createMoment')).toEqual([]);
  });

  it('posts a saved draft once after lost responses and a restart', async () => {
    const app = await openMoments();
    const restoreResponses = app.network.failRequests('createMoment', 'dropResponse');
    await postMoment(MOMENT_TEXT);
    await screen.findByText('No connection. Check your network and try again.');

    await app.restart(restoreResponses);
    app.navigate('Tabs', { screen: 'Moments' });
    await pressButton('New Moment');
    await pressButton('Post Moment');

    await screen.findByText('What are you up to?');
    expect((await callFunction('listOwnMoments', viewer, {})).moments).toMatchObject([{ text: MOMENT_TEXT }]);
  });

  it('tells an invisible member that the Moment is still shown', async () => {
    const user = await createUser({ tier: 'pro', profile: { invisible: true } });
    await openMoments({ user });

    await pressButton('New Moment');

    expect(screen.getByText('This Moment is still shown to people nearby, with your name.')).toBeOnTheScreen();
  });
});
