import type { Page } from '@playwright/test';

export async function sendTypedText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

export async function openAttachmentMenu(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a plan, image or voice message' }).click();
}

export async function chooseAttachment(page: Page, name: 'Plan to meet' | 'Image'): Promise<void> {
  await openAttachmentMenu(page);
  await page.getByRole('menuitem', { name }).click();
}

const LONG_PRESS_DURATION_MS = 700;

export async function openMessageMenu(page: Page, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).last().click({ delay: LONG_PRESS_DURATION_MS });
  await page.getByRole('menu').waitFor();
}

/** Ends with the confirmation sheet open. */
export async function pickImage(page: Page, image: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await chooseAttachment(page, 'Image');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: image });
  await page.getByText('Send this image?').waitFor();
}
