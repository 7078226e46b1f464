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
