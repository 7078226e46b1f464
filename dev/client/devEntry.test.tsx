import { renderEntry } from '@nearlight/client/test/renderEntry';
import { fireEvent, screen } from '@testing-library/react-native';

// It connects to Metro's development server.
jest.mock('@expo/metro-runtime', () => ({}));

it('boots the dev entry without the optional native modules', async () => {
  renderEntry(() => jest.requireActual('../index'));
  await screen.findByRole('button', { name: 'Continue with e-mail' });

  fireEvent.press(screen.getByRole('button', { name: 'Open the dev menu' }));

  expect(await screen.findByText('Test logins')).toBeOnTheScreen();
});
