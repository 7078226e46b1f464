import { createUser } from '@nearlight/server/test/users';
import { waitFor } from '@testing-library/react-native';
import { renderApp } from '../test/renderApp';
import { callApi } from './core/callApi';
import { useSessionStore } from './stores/account/sessionStore';

it('restores the session after a restart without a network', async () => {
  const user = await createUser();
  const app = await renderApp({ user });
  await waitFor(() => expect(useSessionStore.getState().profile).not.toBeNull());

  await app.restart(app.goOffline);

  expect(useSessionStore.getState().profile.userId).toBe(user.id);
});

it('retries a call with the same requestId after its response is lost', async () => {
  const { network } = await renderApp({ user: await createUser() });
  network.failRequests('checkProfileText', 'dropResponse', 1);

  await callApi('checkProfileText', { displayName: 'Sam' });

  const [firstRequest, retriedRequest] = network.getRequests('checkProfileText');
  expect(retriedRequest).toEqual(firstRequest);
});
