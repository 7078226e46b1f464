import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import '../../locales/i18n';
import { FontScaleLimit } from './FontScaleLimit';
import { Sheet } from './Sheet';
import { Text } from './Text';

const getMaxFontScale = (text: string) => screen.getByText(text).props.maxFontSizeMultiplier;

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1.5 } }));

it('limits the font scale of its text on a small phone', () => {
  render(
    <FontScaleLimit>
      <Text>Filters</Text>
    </FontScaleLimit>,
  );

  expect(getMaxFontScale('Filters')).toBeCloseTo(1.19);
});

it('keeps a lower limit that the text sets', () => {
  render(
    <FontScaleLimit>
      <Text maxFontSizeMultiplier={1.1}>Filters</Text>
    </FontScaleLimit>,
  );

  expect(getMaxFontScale('Filters')).toBe(1.1);
});

it('does not limit the content of a sheet that it contains', () => {
  render(
    <FontScaleLimit>
      <Sheet isVisible title="Filters" onClose={() => {}}>
        <Text>Distance</Text>
      </Sheet>
    </FontScaleLimit>,
  );

  expect(getMaxFontScale('Distance')).toBe(2);
});
