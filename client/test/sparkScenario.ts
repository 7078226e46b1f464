import { getCellId, type Position, type User } from '@nearlight/common';
import { seedMoment } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createUser, type UserOptions } from '@nearlight/server/test/users';
import { waitFor } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from './renderApp';
import { pressButton, typeText } from './steps';

export interface SparkScenario {
  app: RenderedApp;
  /** Signed in. */
  sender: User;
  /** Named Mira. */
  recipient: User;
  moment: Awaited<ReturnType<typeof seedMoment>>;
  position: Position;
}

/** One way to send a Spark. */
export interface SparkPath {
  momentAuthor: 'sender' | 'recipient';
  /** Stores what the path needs besides the two users and the Moment. Runs before the launch. */
  seed?(scenario: Omit<SparkScenario, 'app'>): Promise<unknown>;
  /** Navigates to the control that sends the Spark, and returns the function that activates it. */
  reachControl(scenario: SparkScenario): Promise<() => void>;
  /** Navigates from that control to the recipient's profile. */
  reachProfile(scenario: SparkScenario): Promise<unknown>;
}

/** Returns the steps that launch the app and send a Spark by `path`. */
export function createSparkSteps(path: SparkPath) {
  async function startScenario(senderOptions: UserOptions = {}) {
    const position = createRandomPosition();
    const [sender, recipient] = await Promise.all([
      createUser(senderOptions),
      createUser({ tier: 'pro', profile: { displayName: 'Mira' } }),
    ]);
    const moment = await seedMoment({ sender, recipient }[path.momentAuthor], { cell: getCellId(position) });
    await path.seed?.({ sender, recipient, moment, position });
    const scenario = { app: await renderApp({ user: sender, position }), sender, recipient, moment, position };
    return { ...scenario, activateControl: await path.reachControl(scenario) };
  }

  /** Sends the Spark, and applies `change` before the request reaches the server. */
  async function sendDuring(change: (scenario: SparkScenario) => Promise<unknown>) {
    const scenario = await startScenario();
    const releaseRequests = scenario.app.network.holdRequests('sendSpark');
    scenario.activateControl();
    await waitFor(() => expect(scenario.app.network.getRequests('sendSpark')).toHaveLength(1));
    await change(scenario);
    releaseRequests();
    return scenario;
  }

  async function writeUltraSpark(message: string) {
    const scenario = await startScenario({ wallet: { ultraBalance: 2 } });
    await path.reachProfile(scenario);
    await pressButton('Ultra Spark');
    await typeText('Your message', message);
    await pressButton('Send Ultra Spark');
    return scenario;
  }

  return { startScenario, sendDuring, writeUltraSpark };
}
