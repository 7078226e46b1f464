import type { Position } from '@nearlight/common';
import { readSignInCode } from '@nearlight/dev/server/signIn';
import { createRandomPosition, offsetPosition } from '@nearlight/server/test/positions';
import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { sendTypedText } from './support/chat';
import { expect, test } from './support/fixtures';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

async function signInByEmail(page: Page): Promise<void> {
  const email = `${randomUUID()}@example.com`;
  await clickButton(page, 'Continue with e-mail');
  await page.getByLabel('E-mail address').fill(email);
  await clickButton(page, 'Send code');
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await readSignInCode(email));
}

async function passAgeGate(page: Page): Promise<void> {
  await page.getByLabel('Day').fill('17');
  await page.getByLabel('Month').fill('05');
  await page.getByLabel('Year').fill('1996');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Yes, that’s right');
}

async function setUpProfile(page: Page, displayName: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(displayName);
  await clickButton(page, 'Continue');
  await page.getByRole('textbox', { name: 'About you' }).fill('Early swimmer, late reader.');
  await clickButton(page, 'Continue');
  for (const optionNames of [['Hiking', 'Books', 'Coffee'], ['Friendship'], ['German']]) {
    for (const name of optionNames) await page.getByRole('checkbox', { name }).click();
    await clickButton(page, 'Continue');
  }
  await expect(page.getByRole('heading', { name: 'See who’s near' })).toBeVisible();
  await clickButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await clickButton(page, 'Join Nearlight');
  await expect(page.getByRole('heading', { name: 'Pulse' })).toBeVisible();
}

test('two members go from sign-up to a conversation', async ({ openApp }) => {
  async function signUp(displayName: string, position: Position): Promise<Page> {
    const { page } = await openApp({ position, location: { permission: 'requestable' } });
    await signInByEmail(page);
    await passAgeGate(page);
    await setUpProfile(page, displayName);
    return page;
  }
  const position = createRandomPosition();
  const miraPage = await signUp('Mira', position);
  const jonasPage = await signUp('Jonas', offsetPosition(position, 3));

  // Mira's Pulse was already open, so Jonas arrives through her live feed.
  await clickButton(miraPage, /^Jonas, .*under 5 km/);
  await clickButton(miraPage, 'Send Spark');

  await clickButton(jonasPage, 'Sparks, 1 new');
  await clickButton(jonasPage, 'Accept');
  await sendTypedText(jonasPage, 'Which lake do you swim in?');

  await clickButton(miraPage, 'Open chat');
  await expect(miraPage.getByText('Which lake do you swim in?').last()).toBeVisible();
  await sendTypedText(miraPage, 'The coldest one.');

  await expect(jonasPage.getByText('The coldest one.').last()).toBeVisible();
});
