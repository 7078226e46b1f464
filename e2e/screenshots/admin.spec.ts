import { LEGAL_DOCUMENT_NAMES, WEB_PAGE_PATHS } from '@nearlight/common';
import { database } from '@nearlight/server/test/database';
import { seedModerationQueue } from '@nearlight/server/test/moderationQueue';
import { expect } from '../support/fixtures';
import {
  createEmailAddress,
  enterSignInCode,
  getAccountId,
  signInAsModerator,
  signInToAdmin,
  test,
} from '../support/openAdmin';
import { PHONES } from '../support/phones';
import { capturePage } from '../support/screenshots';
import { WEBSITE_URL } from '../support/website';

test('sign-in', async ({ page }) => {
  await page.goto(`${WEBSITE_URL}/admin`);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await capturePage(page, 'sign-in');

  await enterSignInCode(page, createEmailAddress());
  await page.getByLabel('Code').fill('000 000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePage(page, 'sign-in-code-error');

  await signInToAdmin(page);
  await page.setViewportSize(PHONES.default.viewport);
  await capturePage(page, 'no-access-phone');
});

test('moderation', async ({ page }) => {
  const suspendedUsers = await database.collection('users').where('status', '==', 'suspended').get();
  await Promise.all(suspendedUsers.docs.map(({ ref }) => ref.delete()));
  await signInAsModerator(page);
  await expect(page.getByText('All clear')).toBeVisible();
  await capturePage(page, 'queue-empty');

  await seedModerationQueue();
  for (const [name, fileName] of [
    ['Milo', 'queue-flagged-message'],
    ['Dario', 'queue-moment'],
    ['Bianca', 'queue-profile'],
    ['Ronny', 'queue-rewrite'],
    ['Viktor', 'queue-conversation'],
  ]) {
    await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
    await expect(page.getByRole('heading', { name: new RegExp(`^${name}`) })).toBeVisible();
    await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
    await capturePage(page, fileName);
  }

  await page.keyboard.press('h');
  await capturePage(page, 'hide-dialog');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^Ronny/ }).click();
  await page.getByRole('button', { name: 'Restore' }).click();
  await capturePage(page, 'restore-profile-dialog');
  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Hide' }).click();
  await capturePage(page, 'reject-rewrite-dialog');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: /^Viktor/ }).click();
  await expect(page.getByRole('heading', { name: 'Conversation' })).toBeVisible();
  await page.keyboard.press('s');
  await page.getByRole('button', { name: 'Harassing other members' }).click();
  await capturePage(page, 'suspend-dialog');
  await page.keyboard.press('Escape');

  await page.setViewportSize(PHONES.default.viewport);
  await capturePage(page, 'review-phone');
  await page.getByRole('button', { name: 'Queue' }).click();
  await capturePage(page, 'queue-phone');
  await page.setViewportSize({ width: 1440, height: 900 });

  await page.getByRole('link', { name: 'View member' }).click();
  await expect(page.getByRole('button', { name: 'Restore' })).toBeVisible();
  await capturePage(page, 'member');

  await page.getByRole('button', { name: 'Place hold' }).click();
  await page.getByRole('button', { name: 'Under investigation' }).click();
  await capturePage(page, 'hold-dialog');
  await page.keyboard.press('Enter');
  await page.getByRole('heading', { name: 'Held Moment' }).scrollIntoViewIfNeeded();
  await capturePage(page, 'member-held');

  await page.getByRole('link', { name: 'Holds' }).click();
  await expect(page.getByRole('link', { name: 'Viktor' })).toBeVisible();
  await capturePage(page, 'holds');
  await page.getByRole('button', { name: 'Lift hold' }).click();
  await page.getByRole('button', { name: 'Not a child-safety case' }).click();
  await page.keyboard.press('Enter');
  await expect(page.getByText('No holds')).toBeVisible();
  await capturePage(page, 'holds-empty');

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('link', { name: 'Captain Reed' })).toBeVisible();
  await capturePage(page, 'audit-log');

  await page.route('**/listSuspendedUsers', (route) => route.abort(), { times: 1 });
  await page.getByRole('link', { name: 'Suspended' }).click();
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await capturePage(page, 'suspended');

  await page.getByRole('button', { name: 'Reinstate' }).click();
  await page.getByRole('button', { name: 'Appeal upheld' }).click();
  await page.keyboard.press('Enter');
  await expect(page.getByText('Nobody is suspended')).toBeVisible();
  await capturePage(page, 'suspended-empty');
});

test('public pages', async ({ page }) => {
  for (const name of [...LEGAL_DOCUMENT_NAMES, 'deleteAccount'] as const) {
    await page.goto(`${WEBSITE_URL}/${WEB_PAGE_PATHS[name]}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await capturePage(page, `public-${WEB_PAGE_PATHS[name]}`);
  }
  const email = createEmailAddress();
  await enterSignInCode(page, email);
  await page.keyboard.press('Enter');
  await capturePage(page, 'public-delete-account-confirm');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.keyboard.press('Enter');
  await expect(page.getByText('This address has no Nearlight account')).toBeVisible();
  await capturePage(page, 'public-delete-account-unknown');

  await getAccountId(email);
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await capturePage(page, 'public-delete-account-done');

  await page.setViewportSize(PHONES.small.viewport);
  for (const pagePath of ['terms', 'delete-account', 'unknown']) {
    await page.goto(`${WEBSITE_URL}/${pagePath}?lang=de`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await capturePage(page, `public-${pagePath}-small-de`);
  }
});
