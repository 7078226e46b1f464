import type { CDPSession, Page } from '@playwright/test';

export const PHONES = {
  default: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};

export type PhoneName = keyof typeof PHONES;

export async function emulatePhone(page: Page, session: CDPSession, phoneName: PhoneName): Promise<void> {
  const { viewport, insets } = PHONES[phoneName];
  await page.setViewportSize(viewport);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Approximates the system's text size setting, which react-native-web lacks. A factor of 1 restores the page. */
export function scaleText(page: Page, factor: number): Promise<void> {
  return page.evaluate((scale) => {
    document.getElementById('text-scale')?.remove();
    if (scale === 1) return;
    const rules = [...document.querySelectorAll<HTMLElement>('[dir], [dir] > span, input, textarea')].map(
      (element, index) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        element.dataset.textIndex = String(index);
        // Icons, avatar initials and the score disc keep their size on a phone.
        if (element.closest('[role="img"]')) return '';
        if (/ionicons/i.test(fontFamily) || (/serif/i.test(fontFamily) && element.textContent.length === 1)) return '';
        const scaledLineHeight = lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${scale})`;
        return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: ${scaledLineHeight} !important }`;
      },
    );
    document.head.append(
      Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('\n') }),
    );
  }, factor);
}
