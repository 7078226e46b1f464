import { getCellId } from '@nearlight/common';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createUser } from '@nearlight/server/test/users';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './renderApp';

export const MOMENT_TEXT = 'Sunrise swim tomorrow?';

/** New for each test. The author is named Mira. */
export let position, cell, viewer, author;

beforeEach(async () => {
  position = createRandomPosition();
  cell = getCellId(position);
  [viewer, author] = await Promise.all([createUser(), createUser({ profile: { displayName: 'Mira' } })]);
});

export async function openMoments(options = {}) {
  const app = await renderApp({ user: viewer, position, ...options });
  app.navigate('Tabs', { screen: 'Moments' });
  return app;
}

export function waitUntilAbsent(text) {
  return waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());
}
