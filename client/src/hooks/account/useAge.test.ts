import { renderHook } from '@testing-library/react-native';
import { useSessionStore } from '../../stores/account/sessionStore';
import { useAge } from './useAge';

it("returns the age when the engine's Intl does not know the account's time zone", () => {
  const birthDate = `${new Date().getFullYear() - 30}-01-01`;
  useSessionStore.setState({ user: { birthDate, timeZone: 'Europe/Unknown' } });

  expect(renderHook(useAge).result.current).toBe(30);
});
