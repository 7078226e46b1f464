import type { NotificationKind, PushMessage, User } from '@nearlight/common';
import { listPushTokens } from '@nearlight/server/test/notifications';
import { act, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../src/navigation/navigationRef';
import { updatePushRegistration } from '../src/services/notifications/pushRegistration';
import { renderApp, type RenderedApp } from './renderApp';

export function waitForPushToken({ fakes }: RenderedApp, user: User): Promise<void> {
  return waitFor(async () => expect(await listPushTokens(user)).toEqual([fakes.push.store.getState().token]));
}

export async function allowPushes(app: RenderedApp, user: User): Promise<void> {
  app.fakes.push.store.setState({ permission: 'granted' });
  await act(async () => updatePushRegistration());
  await waitForPushToken(app, user);
}

/** Resolves when the server has the device's token. */
export async function renderAppWithPushes(
  user: User,
  options: Parameters<typeof renderApp>[0] = {},
): Promise<RenderedApp> {
  const app = await renderApp({ user, ...options });
  await allowPushes(app, user);
  return app;
}

/** Returns the push of that kind once it is in the system's list. Works while the app is stopped too. */
export function waitForPush({ fakes: { push } }: RenderedApp, kind: NotificationKind): Promise<PushMessage> {
  return waitFor(
    async () => {
      await push.fetchPushes();
      const message = push.store.getState().presented.find(({ data }) => data.kind === kind);
      expect(message).toBeDefined();
      return message;
    },
    { interval: 200 },
  );
}

export function getStackRouteNames(): string[] {
  return navigationRef.getRootState().routes.map(({ name, state }) => state?.routes[state.index ?? 0].name ?? name);
}
