import { useIsFocused } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import '../../locales/i18n';
import { useSparksStore } from '../../stores/sparks/sparksStore';
import { SparkExplainer } from './SparkExplainer';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
}));
jest.mock('../../hooks/sparks/useSparks', () => ({ useSparkBalance: () => null }));

it.each([false, true])('counts as shown only on a focused screen: isFocused=%p', (isFocused) => {
  useSparksStore.setState({ wasExplainerShown: false });
  useIsFocused.mockReturnValue(isFocused);

  render(<SparkExplainer isInitiallyVisible />);

  expect(useSparksStore.getState().wasExplainerShown).toBe(isFocused);
});
