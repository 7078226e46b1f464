import { CHAT_PAGE_SIZE } from '@nearlight/common';
import { createChat } from '@nearlight/server/test/chats';
import { callFunction } from '@nearlight/server/test/context';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { createSpark, listSentSparks } from '@nearlight/server/test/sparks';
import { createUser, type UserOptions } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { getStackRouteNames } from '../../../test/push';
import { renderApp } from '../../../test/renderApp';
import { describeSparkOutcomes } from '../../../test/sparkOutcomes';
import { pressButton, typeText, waitForRoute } from '../../../test/steps';
import { submitSpark } from '../../services/sparks/submitSpark';

describe('a Spark from a Moment author’s profile', () => {
  describeSparkOutcomes({
    momentAuthor: 'recipient',
    async reachControl({ app, moment }) {
      await app.navigate('Tabs', { screen: 'Moments' });
      await pressButton('Open Mira’s profile');
      await screen.findByText('From the Moment you opened');
      expect(screen.getByText(moment.text)).toBeOnTheScreen();
      const button = await screen.findByRole('button', { name: 'Send Spark' });
      return () => fireEvent.press(button);
    },
    reachProfile: async () => {},
  });

  it('your own Moment: offers no Spark', async () => {
    const user = await createUser();
    const { id: momentId } = await seedMoment(user);
    const app = await renderApp({ user });

    await app.navigate('ProfileDetail', { userId: user.id, source: 'moment', band: 1, momentId });

    await screen.findByText('This is you');
    expect(screen.queryByRole('button', { name: 'Send Spark' })).toBeNull();
  });
});

describe('Profile detail', () => {
  const createUsers = (viewer: UserOptions = {}, other: UserOptions = {}) =>
    Promise.all([createUser(viewer), createUser({ ...other, profile: { displayName: 'Mira', ...other.profile } })]);

  async function openProfile(user, other, band = 5) {
    const app = await renderApp({ user });
    await app.navigate('ProfileDetail', { userId: other.id, source: 'pulse', band });
    await screen.findByRole('heading', { name: /^Mira, / });
    return app;
  }

  it('announces the verified badge as part of the heading', async () => {
    await openProfile(...(await createUsers({}, { verified: true })));

    expect(screen.getByRole('heading', { name: /^Mira, \d+, Verified$/ })).toBeOnTheScreen();
  });

  it('shows the score, and its four parts on a tap', async () => {
    await openProfile(...(await createUsers({}, { profile: { interests: ['hiking', 'books', 'film'] } })));

    await pressButton('76% match. A strong match');

    expect(screen.getByText('2 in common')).toBeOnTheScreen();
    const parts = ['Interests', 'Here for', 'Language', 'Distance'].map(
      (name) => screen.getByRole('progressbar', { name }).props['aria-valuenow'],
    );
    expect(parts).toEqual([50, 100, 100, 75]);
  });

  it('shows their reply to the viewer’s Moment', async () => {
    const [user, mira] = await createUsers();
    const moment = await seedMoment(user);
    const reply = await seedReply(moment, mira);
    const app = await renderApp({ user });

    await app.navigate('ProfileDetail', { userId: mira.id, source: 'notification', band: 5, momentId: moment.id });

    expect(await screen.findByText(`“${reply.text}”`)).toBeOnTheScreen();
  });

  it.each([
    ['names the Moment', true],
    ['names no Moment', false],
  ])('shows the viewer’s reply when their Spark %s', async (_, hasMomentId) => {
    const [user, mira] = await createUsers();
    const moment = await seedMoment(mira);
    const reply = await seedReply(moment, user);
    const momentId = hasMomentId ? moment.id : null;
    await createSpark(mira, user, { momentId });
    const app = await renderApp({ user });

    await app.navigate('ProfileDetail', { userId: mira.id, source: 'notification', band: 5, momentId });

    expect(await screen.findByText(`“${reply.text}”`)).toBeOnTheScreen();
    expect(screen.getByText('Your reply')).toBeOnTheScreen();
  });

  it('shows no distance, and scores proximity 0, without a band', async () => {
    await openProfile(...(await createUsers()), null);

    expect(screen.getByLabelText('75% match')).toBeOnTheScreen();
    expect(screen.queryByText(/under \d+ km/)).toBeNull();
  });

  it('acceptance 6: disables the Spark button for an unverified viewer of a verified-only Pro user', async () => {
    await openProfile(...(await createUsers({}, { tier: 'pro', profile: { verifiedOnlySparks: true } })));

    expect(screen.getByRole('button', { name: 'Send Spark' })).toBeDisabled();
    expect(screen.getByText('This person takes Sparks only from verified members.')).toBeOnTheScreen();
  });

  it('offers the open chat instead of a Spark', async () => {
    const [user, other] = await createUsers();
    await createChat(other, user);
    await openProfile(user, other);

    await pressButton('Open chat');

    await waitForRoute('Conversation');
  });

  it('offers a chat that is older than the loaded page of chats', async () => {
    const [user, other] = await createUsers();
    await createChat(other, user);
    await Promise.all(Array.from({ length: CHAT_PAGE_SIZE }, () => createChat({ id: randomUUID() }, user)));

    await openProfile(user, other);

    expect(await screen.findByRole('button', { name: 'Open chat' })).toBeOnTheScreen();
  });

  it('offers Unmatch while a chat is open', async () => {
    const [user, other] = await createUsers();
    await createChat(other, user);
    await openProfile(user, other);
    await screen.findByRole('button', { name: 'Open chat' });

    await pressButton('Report or block Mira');

    expect(await screen.findByRole('button', { name: 'Unmatch' })).toBeOnTheScreen();
  });

  it('stays below the conversation when its header opens the profile again', async () => {
    const [user, other] = await createUsers();
    await createChat(other, user);
    await openProfile(user, other);
    await pressButton('Open chat');

    await pressButton('View Mira’s profile');

    expect(getStackRouteNames()).toEqual(['Pulse', 'ProfileDetail', 'Conversation', 'ProfileDetail']);
  });

  it('offers no Store for an Ultra Spark offline', async () => {
    const app = await openProfile(...(await createUsers()));
    await app.goOffline();

    await pressButton('Ultra Spark');

    expect(await screen.findByRole('button', { name: 'Continue to the Store' })).toBeDisabled();
  });

  it('disables the Spark button during a cooldown', async () => {
    const [user, other] = await createUsers();
    await callFunction('declineSpark', other, { sparkId: await createSpark(user, other) });

    await openProfile(user, other);

    await screen.findByText('Your Spark was declined');
    expect(screen.getByRole('button', { name: 'Send Spark' })).toBeDisabled();
  });

  it('responds to a tap before the server does', async () => {
    const app = await openProfile(...(await createUsers()));
    app.network.holdRequests('sendSpark');

    await pressButton('Send Spark');

    expect(screen.getByRole('button', { name: 'Sending…' })).toBeOnTheScreen();
  });

  it('keeps a queued Spark across a restart', async () => {
    const [user, other] = await createUsers();
    const app = await openProfile(user, other);
    await app.goOffline();
    await pressButton('Send Spark');
    await screen.findByRole('button', { name: 'Spark queued' });

    await app.restart(app.goOnline);

    await screen.findByText('Spark sent to Mira · 4 left today');
  });

  it('sends one Spark when the response is lost', async () => {
    const [user, other] = await createUsers();
    const app = await openProfile(user, other);
    app.network.failRequests('sendSpark', 'dropResponse', 1);

    await pressButton('Send Spark');

    await screen.findByText('Spark sent to Mira · 4 left today');
    expect(await listSentSparks(user)).toHaveLength(1);
  });

  it('moves the Ultra message to the chat when their Spark arrived first', async () => {
    const [user, other] = await createUsers({ wallet: { ultraBalance: 1 } });
    await openProfile(user, other);
    await pressButton('Ultra Spark');
    await typeText('Your message', 'Which jetty?');
    await createSpark(other, user);

    await pressButton('Send Ultra Spark');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Which jetty?');
  });

  it('keeps the Ultra message when the sheet is closed', async () => {
    await openProfile(...(await createUsers()));
    await pressButton('Ultra Spark');
    await typeText('Your message', 'Half a thought');

    await pressButton('Close');
    await waitFor(() => expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen());
    await pressButton('Ultra Spark');

    expect(await screen.findByLabelText('Your message')).toHaveDisplayValue('Half a thought');
  });
});

describe('submitSpark', () => {
  it.each([
    ['signed out', false, 'No Spark was sent, because you’re not signed in'],
    ['signed in as someone else', true, 'No Spark was sent. That notification was for another account'],
  ])('%s: sends nothing and says so', async (_, isSignedIn, message) => {
    const [expectedUser, otherUser, recipient] = await Promise.all([createUser(), createUser(), createUser()]);
    const app = await renderApp({ user: isSignedIn ? otherUser : undefined });

    submitSpark({ userId: recipient.id, source: 'notification', band: null }, { accountId: expectedUser.id });

    await screen.findByText(message);
    expect(app.network.getRequests('sendSpark')).toEqual([]);
  });
});
