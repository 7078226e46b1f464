import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

/** The part of React's internal node that holds a component's props, which react-native-web omits from the DOM. */
interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** Runs in the page, so it refers to nothing outside itself. */
function writeTextRules(fontScale: number): void {
  const MIN_FIT_SCALE = 0.5;
  const FIT_STEP = 0.02;
  // A font's ascent and descent exceed a tight line height by a few pixels, which is not a truncated line.
  const MAX_GLYPH_OVERFLOW = 10;

  function getTextProps(element: Element): TextProps {
    const propsByDepth: TextProps[] = [];
    let fiber: Fiber | null = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1];
    for (; fiber; fiber = fiber.return) propsByDepth.push(fiber.memoizedProps ?? {});
    const findProp = <Name extends keyof TextProps>(name: Name) =>
      propsByDepth.find((props) => props[name] !== undefined)?.[name];
    return {
      adjustsFontSizeToFit: findProp('adjustsFontSizeToFit'),
      allowFontScaling: findProp('allowFontScaling'),
      maxFontSizeMultiplier: findProp('maxFontSizeMultiplier'),
    };
  }

  document.adoptedStyleSheets = [];
  const sheet = new CSSStyleSheet();
  const texts = [...document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input, textarea')].map(
    (element, index) => {
      const { allowFontScaling = true, maxFontSizeMultiplier, adjustsFontSizeToFit } = getTextProps(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      const setScale = (scale: number) =>
        sheet.insertRule(
          `[data-text-index="${index}"] {
            font-size: calc(${fontSize} * ${scale}) !important;
            line-height: ${lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`} !important;
          }`,
          sheet.cssRules.length,
        );
      const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier ?? Infinity) : 1;
      if (scale !== 1) setScale(scale);
      return { element, scale, setScale, adjustsFontSizeToFit };
    },
  );
  document.adoptedStyleSheets = [sheet];

  for (const { element, scale, setScale } of texts.filter((text) => text.adjustsFontSizeToFit)) {
    const isTruncated = () =>
      element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + MAX_GLYPH_OVERFLOW;
    for (let fit = 1; fit > MIN_FIT_SCALE && isTruncated(); fit -= FIT_STEP) setScale(scale * (fit - FIT_STEP));
  }
}

/**
 * Sizes the mounted text as a phone does at the system text size `fontScale`. react-native-web ignores that setting,
 * `allowFontScaling`, `maxFontSizeMultiplier` and `adjustsFontSizeToFit`.
 */
export function applyTextLayout(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(writeTextRules, fontScale);
}

export function resetTextLayout(page: Page): Promise<void> {
  return page.evaluate(() => {
    document.adoptedStyleSheets = [];
  });
}
