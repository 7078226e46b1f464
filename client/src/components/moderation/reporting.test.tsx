import { createReplyNotification } from '@nearlight/server/test/notifications';
import { createSpark } from '@nearlight/server/test/sparks';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import {
  createScenario,
  listBlocks,
  listReports,
  MENU_LABEL,
  openMomentMenu,
  sendReport,
} from '../../../test/safetySheet';
import { pressButton } from '../../../test/steps';

const NOTE_LABEL = 'Anything to add? (optional)';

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
  ])('from a notification names targetType=$targetType', async ({ targetType, row, cause, text = /Spark for you/ }) => {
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
