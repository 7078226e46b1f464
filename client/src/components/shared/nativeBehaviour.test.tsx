import { DARK_COLORS, LIGHT_COLORS } from '@nearlight/common';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Appearance, Platform } from 'react-native';
import { device, resetDevice } from '../../../test/device';
import { Text } from './Text';
import { TextField } from './TextField';

jest.mock('react-native/Libraries/Utilities/Appearance', () => ({
  getColorScheme: jest.fn(() => 'light'),
  addChangeListener: jest.fn(() => ({ remove() {} })),
}));

function setColorScheme(colorScheme) {
  Appearance.getColorScheme.mockReturnValue(colorScheme);
  act(() => Appearance.addChangeListener.mock.calls.forEach(([listener]) => listener({ colorScheme })));
}

afterEach(() => {
  jest.useRealTimers();
  resetDevice();
  setColorScheme('light');
});

it('keeps the text colour while the app is inactive, as NativeWind keeps the backgrounds', () => {
  render(<Text>Mira</Text>);
  act(() => device.setState({ appState: 'inactive' }));

  setColorScheme('dark');

  expect(screen.getByText('Mira')).toHaveStyle({ color: LIGHT_COLORS.text });
});

it('applies a colour scheme that changed in the background when the app becomes active', () => {
  render(<Text>Mira</Text>);
  act(() => device.setState({ appState: 'background' }));
  setColorScheme('dark');

  act(() => device.setState({ appState: 'active' }));

  expect(screen.getByText('Mira')).toHaveStyle({ color: DARK_COLORS.text });
});

it('sets no line height on text that shrinks to fit', () => {
  render(<Text adjustsFontSizeToFit>Moments</Text>);

  expect(screen.getByText('Moments')).toHaveStyle({ lineHeight: undefined });
});

it('focuses an autoFocus field on mount on iOS, and after a delay on Android', () => {
  jest.useFakeTimers();
  const ref = createRef();
  render(<TextField ref={ref} autoFocus label="Reply" value="" />);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.getByLabelText('Reply').props.autoFocus).toBe(Platform.OS === 'ios');
  expect(ref.current.focus).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
