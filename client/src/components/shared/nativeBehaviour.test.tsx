import { DARK_COLORS, LIGHT_COLORS } from '@nearlight/common';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';
import { device, resetDevice } from '../../../test/device';
import { registerSheet } from '../../core/sheetStore';
import { hideToast, showToast, useToastStore } from '../../core/toastStore';
import '../../locales/i18n';
import { Banner } from './Banner';
import { Card } from './Card';
import { Chip } from './Chip';
import { ConfirmSheet } from './ConfirmSheet';
import { ListRow, RowGroup } from './rows';
import { SegmentedControl } from './SegmentedControl';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { TextField } from './TextField';
import { ToastHost } from './ToastHost';
import { UserHeader } from './UserHeader';
import { UserName } from './UserName';

jest.mock('react-native/Libraries/Utilities/Appearance', () => ({
  getColorScheme: jest.fn(() => 'light'),
  addChangeListener: jest.fn(() => ({ remove() {} })),
}));

function setColorScheme(colorScheme) {
  Appearance.getColorScheme.mockReturnValue(colorScheme);
  act(() => Appearance.addChangeListener.mock.calls.forEach(([listener]) => listener({ colorScheme })));
}

const onPress = () => {};

afterEach(() => {
  jest.useRealTimers();
  AccessibilityInfo.announceForAccessibility.mockClear();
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

it.each([
  ['a Banner action', <Banner key="banner" title="Offline" action={{ label: 'Retry', onPress }} />],
  ['a Card', <Card key="card" onPress={onPress} />],
  ['a Chip with role=button', <Chip key="chip" role="button" label="Add" onPress={onPress} />],
  ['a ListRow', <ListRow key="row" title="Report" onPress={onPress} />],
  [
    'a UserHeader',
    <UserHeader key="header" user={{ userId: 'a', displayName: 'Mira' }} details={[]} onPress={onPress} />,
  ],
])('absorbs the second tap of a double tap on %s', (_control, element) => {
  jest.useFakeTimers();
  render(<>{[element, <TapShield key="shield" />]}</>);

  fireEvent.press(screen.getByRole('button'), { nativeEvent: { pageX: 100, pageY: 100 } });
  const shield = screen.queryByTestId('tap-shield', { includeHiddenElements: true });
  act(() => jest.runOnlyPendingTimers());

  expect(shield).not.toBeNull();
});

it('announces an error Banner on iOS, and leaves it to the live region on Android', () => {
  render(<Banner variant="error" title="No passkey found" />);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['No passkey found']] : [],
  );
});

it('includes badgeCount in the label of a segment', () => {
  render(
    <SegmentedControl options={[{ value: 'sent', label: 'Sent', badgeCount: 2 }]} value="sent" onChange={onPress} />,
  );

  expect(screen.getByLabelText('Sent, 2 new')).toBeOnTheScreen();
});

it('names the verified badge of a UserName without a role', () => {
  render(<UserName user={{ displayName: 'Mira', verified: true }} />);

  expect(screen.getByLabelText('Mira, Verified')).toBeOnTheScreen();
});

it('keeps a row mounted when an earlier row of its RowGroup is removed', () => {
  const createGroup = (hasFirstRow: boolean) => (
    <RowGroup>
      {hasFirstRow && <ListRow title="First" />}
      <ListRow title="Second" />
    </RowGroup>
  );
  render(createGroup(true));
  const row = screen.getByText('Second');

  screen.rerender(createGroup(false));

  expect(screen.getByText('Second') === row).toBe(true);
});

it.each([
  { value: `a${'\n'.repeat(270)}b`, multiline: true, expectedText: '4/140' },
  { value: 'Ada    Lovelace', multiline: false, expectedText: '12/140' },
])('counts the characters that are stored, with multiline=$multiline', ({ expectedText, ...fieldProps }) => {
  render(<TextField label="Text" characterLimit={140} {...fieldProps} />);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('disables Cancel while the confirmed action is pending', () => {
  render(
    <ConfirmSheet
      isVisible
      isLoading
      title="Delete?"
      message=""
      confirmLabel="Delete"
      onConfirm={onPress}
      onClose={onPress}
    />,
  );

  expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
});

describe('a toast that moves into a sheet', () => {
  let unregisterSheet;

  beforeEach(() => {
    jest.useFakeTimers();
    render(<>{[<ToastHost key="app" />, <ToastHost key="sheet" sheetId="sheet" />]}</>);
    act(() => showToast('Declined', { durationMs: 5000 }));
    act(() => jest.advanceTimersByTime(4000));
    act(() => void (unregisterSheet = registerSheet('sheet', onPress)));
  });

  afterEach(() => {
    act(hideToast);
    act(unregisterSheet);
  });

  it('is hidden durationMs after showToast', () => {
    act(() => jest.advanceTimersByTime(1000));

    expect(useToastStore.getState().toast).toBeNull();
  });

  it('is announced once', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(1);
  });
});
