import { createEmailIdentity } from '@nearlight/server/src/auth/emailIdentity';
import { resolveAccount } from '@nearlight/server/src/auth/resolveAccount';
import { readSignInCode } from '@nearlight/dev/server/signIn';
import { grantModeratorRole } from '@nearlight/server/src/moderation/moderator/moderatorRole';
import { createPublicContext } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { test as appTest } from './fixtures';
import { recordListeners } from './recordListeners';
import { WEBSITE_URL } from './website';

export const createEmailAddress = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Returns the id of the account of `email`, and creates the account if it has none. */
export function getAccountId(email: string): Promise<string> {
  const context = createPublicContext();
  return database.runTransaction((transaction) =>
    resolveAccount(context, transaction, createEmailIdentity(context, email), { timeZone: 'UTC' }),
  );
}

/** Asks for a code and types it, without submitting it. */
export async function enterSignInCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(await readSignInCode(email));
}

/** Signs in with a new account that has no role, and returns its id. */
export async function signInToAdmin(page: Page): Promise<string> {
  const email = createEmailAddress();
  await page.goto(`${WEBSITE_URL}/admin`);
  await enterSignInCode(page, email);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'You’re not a moderator' })).toBeVisible();
  return getAccountId(email);
}

export async function signInAsModerator(page: Page): Promise<string> {
  const userId = await signInToAdmin(page);
  await grantModeratorRole(database, userId, 'Robin');
  await expect(page.getByRole('heading', { name: 'Queue' })).toBeVisible();
  return userId;
}

/** `page` is a desktop window over an empty queue. An uncaught error or a blocked resource in it fails the test. */
export const test = appTest.extend({
  viewport: { width: 1440, height: 900 },
  locale: 'en-GB',
  timezoneId: 'Europe/Berlin',
  async page({ page }, use) {
    const collections = ['reports', 'pendingContent', 'auditLog', 'evidenceHolds'];
    await Promise.all(collections.map((name) => database.recursiveDelete(database.collection(name))));
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (/Content Security Policy|TrustedHTML|TrustedScript/.test(message.text())) problems.push(message.text());
    });
    const finishListeners = recordListeners(page.context());
    await use(page);
    // The SDK in the open page throws when the emulator reports listeners that it did not remove itself.
    const problemsOfTest = [...problems];
    await finishListeners();
    expect(problemsOfTest).toEqual([]);
  },
});
