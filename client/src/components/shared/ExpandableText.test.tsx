import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../locales/i18n';
import { ExpandableText } from './ExpandableText';

function fireLayout(text: string, height: number): void {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { height } } });
}

it('shows no button for text that fits', () => {
  render(<ExpandableText text="Short" lineCount={2} />);

  fireLayout('Short', 44);

  expect(screen.queryByRole('button')).toBeNull();
});

it('clips text that wraps past lineCount', () => {
  render(<ExpandableText text="Long" lineCount={2} />);

  fireLayout('Long', 66);
  fireLayout('Long', 44);

  expect(screen.getByText('Long').props.numberOfLines).toBe(2);
  expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
});

it('shows every line after More', () => {
  render(<ExpandableText text={'a\nb\nc'} lineCount={2} />);

  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  expect(screen.getByText('a b c').props.numberOfLines).toBeUndefined();
});

it('collapses when a recycled row gets another text', () => {
  render(<ExpandableText text={'a\nb\nc'} lineCount={2} />);
  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  screen.rerender(<ExpandableText text={'d\ne\nf'} lineCount={2} />);

  expect(screen.getByText('d e f').props.numberOfLines).toBe(2);
});
