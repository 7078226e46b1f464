import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { closeAllSheets } from '../../core/sheetStore';
import '../../locales/i18n';
import { Sheet } from './Sheet';
import { SHEET_EXIT_DURATION_MS, SheetPresence } from './SheetPresence';
import { Text } from './Text';

const onClose = jest.fn();

function createSheet(title: string, isVisible = true) {
  return (
    <Sheet key={title} title={title} isVisible={isVisible} onClose={onClose}>
      <Text>Body</Text>
    </Sheet>
  );
}

const isMounted = (title: string) => screen.queryByText(title, { includeHiddenElements: true }) !== null;
const finishAnimation = (durationMs = SHEET_EXIT_DURATION_MS) => act(() => jest.advanceTimersByTime(durationMs));

function dragDown(distance: number) {
  finishAnimation(1000);
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY: distance },
      { state: State.END, translationY: distance, velocityY: 0 },
    ]),
  );
  finishAnimation();
}

beforeEach(() => {
  jest.useFakeTimers();
  onClose.mockClear();
});

afterEach(() => jest.useRealTimers());

it.each([
  ['isVisible turns false', createSheet('First'), createSheet('First', false)],
  [
    'its parent removes it',
    <SheetPresence key="parent">{createSheet('First')}</SheetPresence>,
    <SheetPresence key="parent">{null}</SheetPresence>,
  ],
])('stays mounted for its exit animation when %s', (_cause, openElement, closedElement) => {
  render(openElement);

  screen.rerender(closedElement);
  expect(isMounted('First')).toBe(true);
  finishAnimation();

  expect(isMounted('First')).toBe(false);
});

it('is hidden from screen readers while it slides out', () => {
  render(createSheet('First'));

  screen.rerender(createSheet('First', false));

  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

it('presents a sibling sheet only after the previous one has slid out', () => {
  render(<>{[createSheet('Second', false), createSheet('First')]}</>);

  screen.rerender(<>{[createSheet('Second'), createSheet('First', false)]}</>);
  expect(isMounted('Second')).toBe(false);
  finishAnimation();

  expect(isMounted('Second')).toBe(true);
});

it.each([
  [40, 0],
  [140, 1],
])('after a drag of %d points, calls onClose %d times', (distance, callCount) => {
  render(createSheet('First'));

  dragDown(distance);

  expect(onClose).toHaveBeenCalledTimes(callCount);
});

it('calls onClose for its close button', () => {
  render(createSheet('First'));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('calls onClose for closeAllSheets', () => {
  render(createSheet('First'));

  closeAllSheets();

  expect(onClose).toHaveBeenCalledTimes(1);
});
