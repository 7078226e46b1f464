import { getCellId } from '@nearlight/common';
import { callFunction } from '@nearlight/server/test/context';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { offsetPosition } from '@nearlight/server/test/positions';
import { createPresence } from '@nearlight/server/test/presence';
import { listSentSparks } from '@nearlight/server/test/sparks';
import { createUser } from '@nearlight/server/test/users';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { author, cell, MOMENT_TEXT, openMoments, position, viewer } from '../../../test/moments';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/steps';
import { ownMomentList } from '../../services/moments/ownMoments';

const EXPLAINER_TITLE = 'A Spark says “I’d like to talk”';

async function sendReply(text) {
  await pressButton('Reply to Mira');
  fireEvent.changeText(screen.getByLabelText('Your reply'), text);
  await pressButton('Send reply');
}

describe('replying', () => {
  it('marks the Moment as replied', async () => {
    await seedMoment(author, { cell });
    await openMoments();

    await sendReply('Count me in.');

    expect(await screen.findByText('Replied')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reply to Mira' })).toBeNull();
  });

  it('sends a Spark with the reply when its switch is on', async () => {
    const moment = await seedMoment(author, { cell });
    await openMoments();
    await pressButton('Reply to Mira');
    fireEvent.changeText(screen.getByLabelText('Your reply'), 'Count me in.');

    fireEvent.press(screen.getByRole('switch', { name: 'Send a Spark with it' }));
    await pressButton('Send reply and Spark');

    await screen.findByText(/^Spark sent to Mira/);
    expect(await listSentSparks(viewer)).toMatchObject([{ toId: author.id, momentId: moment.id }]);
  });

  it('explains a Spark when its switch is turned on', async () => {
    await seedMoment(author, { cell });
    // Otherwise the quiet Pulse, which opens first, could list the Moment and show the explainer.
    await callFunction('dismissUser', viewer, { userId: author.id });
    await openMoments();
    await pressButton('Reply to Mira');

    fireEvent.press(screen.getByRole('switch', { name: 'Send a Spark with it' }));

    expect(screen.getByText(EXPLAINER_TITLE)).toBeOnTheScreen();
  });

  it('shows the reply when its response is lost', async () => {
    await seedMoment(author, { cell });
    const app = await openMoments();
    app.network.failRequests('replyToMoment', 'dropResponse');

    await sendReply('Count me in.');

    await screen.findByText('Reply sent to Mira');
    expect(screen.getByText('Count me in.')).toBeOnTheScreen();
  });

  it('shows the stored reply when another text is sent after it', async () => {
    const moment = await seedMoment(author, { cell });
    await openMoments();
    await screen.findByText(moment.text);
    await seedReply(moment, viewer, { text: 'Count me in.' });

    await sendReply('And my dog.');

    await screen.findByText('You’ve already replied to this Moment.');
    expect(screen.getByText('Count me in.')).toBeOnTheScreen();
  });

  it('explains that the Moment was deleted meanwhile, and removes it from the feed', async () => {
    const moment = await seedMoment(author, { cell });
    await openMoments();
    await screen.findByText(moment.text);
    await callFunction('deleteMoment', author, { momentId: moment.id });

    await sendReply('Count me in.');

    expect(await screen.findByText('This Moment is no longer available.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open Mira’s profile' })).toBeNull();
  });

  it('offers verification instead of a field for a verified-only author', async () => {
    const proAuthor = await createUser({ tier: 'pro', profile: { displayName: 'Mira', verifiedOnlySparks: true } });
    await seedMoment(proAuthor, { cell });
    await openMoments();

    await pressButton('Reply to Mira');

    expect(screen.getByRole('button', { name: 'Get verified' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Your reply')).toBeNull();
  });
});

describe("the member's own Moment", () => {
  it('shows a reply that arrives while the feed is open', async () => {
    const moment = await seedMoment(viewer, { cell });
    await openMoments();
    await screen.findByText('No replies yet');

    await createPresence(author, cell);
    await callFunction('replyToMoment', author, { momentId: moment.id, text: 'Count me in.' });
    await pressButton('Show 1 reply');

    expect(await screen.findByText('Count me in.')).toBeOnTheScreen();
  });

  it('reads "About your Moment" on a replier\'s profile', async () => {
    const moment = await seedMoment(viewer, { cell });
    await seedReply(moment, author);
    await (await renderApp({ user: viewer, position })).navigate('OwnMoment', { momentId: moment.id });

    await pressButton('View profile');

    expect(await screen.findByText('About your Moment')).toBeOnTheScreen();
  });

  it('loads a Moment that was opened offline when the connection returns', async () => {
    const app = await renderApp({ user: viewer, position });
    await app.goOffline();
    const { id: momentId } = await seedMoment(viewer, { cell, text: MOMENT_TEXT });
    await app.navigate('OwnMoment', { momentId });
    await waitFor(() => expect(ownMomentList.useStore.getState().error).not.toBeNull());

    await app.goOnline();

    expect(await screen.findByText(MOMENT_TEXT)).toBeOnTheScreen();
  });

  it('explains a Spark above the replies', async () => {
    const moment = await seedMoment(viewer, { cell });
    await seedReply(moment, author);
    await openMoments();

    await pressButton('Show 1 reply');

    expect(await screen.findByText(EXPLAINER_TITLE)).toBeOnTheScreen();
  });

  it('answers a reply with a Spark that carries the Moment', async () => {
    const moment = await seedMoment(viewer, { cell });
    await seedReply(moment, author);
    await openMoments();

    await pressButton('Show 1 reply');
    await pressButton('Spark');

    await waitFor(async () =>
      expect(await listSentSparks(viewer)).toMatchObject([{ toId: author.id, momentId: moment.id }]),
    );
  });

  it('can be deleted from more than 25 km away', async () => {
    await seedMoment(viewer, { cell: getCellId(offsetPosition(position, 100)), text: MOMENT_TEXT });
    await openMoments();

    await pressButton('Your Moments');
    await pressButton('Delete Moment');
    fireEvent.press(screen.getByText('Delete Moment'));

    expect(await screen.findByText('No Moments right now')).toBeOnTheScreen();
    expect((await callFunction('listOwnMoments', viewer, {})).moments).toEqual([]);
  });
});
