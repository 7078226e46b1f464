import { CHAT_PAGE_SIZE, getCellId } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { seedMoment } from '@nearlight/server/test/moments';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createNeighbour,
  findCard,
  listCardNames,
  openPulse,
  position,
  queryCard,
  waitUntilLoaded,
} from '../../../test/pulse';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/steps';
import { dismissalOutbox } from '../../services/pulse/dismissals';

/** Mira is the better match. */
async function openPulseWithTwoCards() {
  const mira = await createNeighbour('Mira');
  await createNeighbour('Jonas', 15);
  const app = await openPulse();
  await findCard('Mira');
  await waitUntilLoaded();
  return { ...app, mira };
}

describe('state tags', () => {
  it('tags a user whose Spark waits, and keeps their position', async () => {
    const { user, mira } = await openPulseWithTwoCards();

    await createSpark(mira, user);

    await waitFor(() => expect(queryCard('Mira')).toHaveTextContent(/Sparked you/));
    expect(listCardNames()).toEqual(['Mira', 'Jonas']);
  });

  it.each([
    ['Spark sent', createSpark],
    ['Chatting', createChat],
  ])('sorts a card tagged "%s" to the end', async (tag, createRelation) => {
    const { user, mira } = await openPulseWithTwoCards();

    await createRelation(user, mira);

    await waitFor(() => expect(queryCard('Mira')).toHaveTextContent(new RegExp(tag)));
    expect(listCardNames()).toEqual(['Jonas', 'Mira']);
  });

  it('tags a chat that is older than the loaded page of chats', async () => {
    const app = await openPulseWithTwoCards();
    await createChat(app.user, app.mira);
    await Promise.all(Array.from({ length: CHAT_PAGE_SIZE }, () => createChat({ id: randomUUID() }, app.user)));

    await app.restart();

    await waitUntilLoaded();
    await waitFor(() => expect(queryCard('Mira')).toHaveTextContent(/Chatting/));
  });
});

describe('Not for me', () => {
  async function dismissMira() {
    fireEvent.press(await findCard('Mira'));
    await pressButton('Not for me');
    await waitForRoute('Pulse');
  }

  const waitUntilSent = () => waitFor(() => expect(dismissalOutbox.useStore.getState().entries).toEqual([]));

  async function searchOnServer(user) {
    const { cards } = await callFunction('refreshPulse', user, { cell: getCellId(position) });
    return cards.map(({ displayName }) => displayName);
  }

  it('removes the card before the server responds', async () => {
    const { network } = await openPulseWithTwoCards();
    network.holdRequests('dismissUser');

    await dismissMira();

    expect(listCardNames()).toEqual(['Jonas']);
  });

  it('keeps the user’s Moment out of a quiet Pulse', async () => {
    const cell = getCellId(position);
    await seedMoment(await createNeighbour('Mira'), { cell, text: 'Swim at dawn' });
    await seedMoment(await createUser(), { cell, text: 'Run at dusk' });
    await openPulse();
    await screen.findByText('Run at dusk');

    await dismissMira();

    await waitUntilSent();
    expect(screen.queryByText('Swim at dawn')).toBeNull();
  });

  it('keeps the Moment of a user who was dismissed on another device out of a quiet Pulse', async () => {
    const cell = getCellId(position);
    const [user, mira] = await Promise.all([createUser(), createUser()]);
    await seedMoment(mira, { cell, text: 'Swim at dawn' });
    await seedMoment(await createUser(), { cell, text: 'Run at dusk' });
    await callFunction('dismissUser', user, { userId: mira.id });

    await renderApp({ user, position });

    await screen.findByText('Run at dusk');
    expect(screen.queryByText('Swim at dawn')).toBeNull();
  });

  it('restores the Moment in a quiet Pulse on Undo', async () => {
    const author = await createUser({ profile: { displayName: 'Mira' } });
    await seedMoment(author, { cell: getCellId(position), text: 'Swim at dawn' });
    await openPulse();
    await pressButton(/^Mira, /);
    await pressButton('Not for me');
    await waitUntilSent();

    await pressButton('Undo');

    expect(await screen.findByText('Swim at dawn')).toBeOnTheScreen();
  });

  it('restores the card on Undo', async () => {
    await openPulseWithTwoCards();
    await dismissMira();
    await waitUntilSent();

    await pressButton('Undo');

    expect(await findCard('Mira')).toBeOnTheScreen();
  });

  it('restores the card on Undo offline', async () => {
    const app = await openPulseWithTwoCards();
    await app.goOffline();
    await dismissMira();

    await pressButton('Undo');

    expect(listCardNames()).toEqual(['Mira', 'Jonas']);
  });

  it('undoes a dismissal whose response was lost', async () => {
    const { user, network } = await openPulseWithTwoCards();
    network.failRequests('dismissUser', 'dropResponse');
    await dismissMira();
    await waitFor(async () => expect(await searchOnServer(user)).toEqual(['Jonas']));

    await pressButton('Undo');

    expect(await findCard('Mira')).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { network } = await openPulseWithTwoCards();
    fireEvent.press(await findCard('Mira'));
    const button = await screen.findByRole('button', { name: 'Not for me' });

    act(() => [button, button].forEach((element) => fireEvent.press(element)));

    await waitUntilSent();
    expect(network.getRequests('dismissUser')).toHaveLength(1);
  });

  it('keeps the card hidden through a restart offline', async () => {
    const app = await openPulseWithTwoCards();
    await app.goOffline();
    await dismissMira();

    await app.restart();

    await findCard('Jonas');
    expect(listCardNames()).toEqual(['Jonas']);
  });

  it('sends a dismissal made offline after a restart', async () => {
    const app = await openPulseWithTwoCards();
    await app.goOffline();
    await dismissMira();

    await app.restart(app.goOnline);

    await waitFor(async () => expect(await searchOnServer(app.user)).toEqual(['Jonas']));
  });

  it('restores every dismissed user from Settings', async () => {
    const app = await openPulseWithTwoCards();
    await dismissMira();
    await waitUntilSent();
    await app.navigate('Settings');

    await pressButton('Not for me');
    await pressButton('Bring everyone back');

    await app.navigate('Tabs', { screen: 'Pulse' });
    expect(await findCard('Mira')).toBeOnTheScreen();
  });
});
