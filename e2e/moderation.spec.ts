import { getCellId, MAX_QUERY_LIMIT, SAFETY_LIST_PAGE_SIZE } from '@nearlight/common';
import { getAuditLog, getReports } from '@nearlight/server/src/moderation/collections';
import { revokeModeratorRole } from '@nearlight/server/src/moderation/moderator/moderatorRole';
import { callFunction } from '@nearlight/server/test/context';
import { database } from '@nearlight/server/test/database';
import { PENDING_WORD } from '@nearlight/server/test/fixedModeration';
import { createJpeg, readVoiceFixture } from '@nearlight/server/test/media';
import { createUsersWithChat, listMessages, sendPlan, sendText } from '@nearlight/server/test/messages';
import {
  callAsModerator,
  createModerator,
  fileReport,
  listReports,
  reportAndReview,
  seedMediaMessage,
} from '@nearlight/server/test/moderation';
import { seedMoment, seedReply } from '@nearlight/server/test/moments';
import { createRandomPosition } from '@nearlight/server/test/positions';
import { createSpark } from '@nearlight/server/test/sparks';
import { createUser, getUser } from '@nearlight/server/test/users';
import type { Route } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { expect } from './support/fixtures';
import { createEmailAddress, enterSignInCode, getAccountId, signInAsModerator, test } from './support/openAdmin';
import { WEBSITE_URL } from './support/website';

test('a reported Moment reaches the queue, and hiding it removes it from the app', async ({ page, openApp }) => {
  const text = 'Buy followers here, very cheap';
  const position = createRandomPosition();
  await seedMoment(await createUser({ profile: { displayName: 'Dario' } }), { text, cell: getCellId(position) });
  await signInAsModerator(page);
  const app = await openApp({ user: await createUser(), position });

  await app.navigate('Tabs', { screen: 'Moments' });
  await app.page.getByRole('button', { name: 'Report or block Dario' }).click();
  await app.page.getByRole('button', { name: /^Report this Moment/ }).click();
  await app.page.getByRole('button', { name: /^Spam/ }).click();
  await app.page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('region', { name: 'Review' }).getByText(text)).toBeVisible();
  await page.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('button', { name: 'Spam or scam' }).click();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();

  await app.page.reload();
  await app.page.getByRole('tab', { name: /^Moments/ }).click();
  await expect(app.page.getByText('It’s quiet around here')).toBeVisible();
  await expect(app.page.getByText(text)).toBeHidden();
});

test('the keyboard alone selects an item and suspends its author', async ({ page }) => {
  const [reporter, firstAuthor, secondAuthor] = await Promise.all([
    createUser(),
    createUser(),
    createUser({ profile: { displayName: 'Viktor' } }),
  ]);
  for (const { id } of [firstAuthor, secondAuthor]) await fileReport(reporter, { targetType: 'user', targetId: id });
  await signInAsModerator(page);
  await expect(page.getByRole('group', { name: 'Decision' })).toBeVisible();

  await page.keyboard.press('j');
  await expect(page.getByRole('heading', { name: /^Viktor/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Decision' })).toBeVisible();
  await page.keyboard.press('s');
  await page.keyboard.type('Threats');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Suspended, and added to the audit log')).toBeVisible();
  expect(await getUser(secondAuthor.id)).toMatchObject({ status: 'suspended', suspensionReason: 'Threats' });
});

test('the second of two moderators is told that the item is resolved', async ({ page }) => {
  const review = await reportAndReview(await createUser(), { targetType: 'user', targetId: (await createUser()).id });
  await signInAsModerator(page);
  await page.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Spam');

  await callAsModerator('dismissReview', await createModerator('Kim'), { review, reason: 'Within the rules' });
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toContainText('Another moderator has already dealt with this');
});

test('a dialog stays open while its decision is being sent, and shows the failure', async ({ page }) => {
  await fileReport(await createUser(), { targetType: 'user', targetId: (await createUser()).id });
  await signInAsModerator(page);
  const pendingRoute = new Promise<Route>((resolve) => void page.route('**/hideContent', resolve));
  await page.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('button', { name: 'Spam or scam' }).click();
  await page.keyboard.press('Enter');
  const route = await pendingRoute;

  await page.keyboard.press('Escape');
  await route.abort();

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('couldn’t be reached');
});

test('a report that the page cannot parse shows an error instead of a stale queue', async ({ page }) => {
  await signInAsModerator(page);
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();

  await database.collection('reports').add({ state: 'open', isUnderage: false, createdAt: 0, authorId: randomUUID() });

  await expect(page.getByRole('heading', { name: 'This didn’t load' })).toBeVisible();
});

test('the queue names an erased author as a deleted account', async ({ page }) => {
  const author = await createUser();
  await fileReport(await createUser(), { targetType: 'user', targetId: author.id });
  await database.doc(`users/${author.id}`).delete();

  await signInAsModerator(page);

  await expect(page.getByRole('list', { name: 'Queue' })).toContainText('Deleted account');
});

test('the evidence of a Spark includes a reply that only a later report holds', async ({ page }) => {
  const [sender, recipient] = await Promise.all([createUser(), createUser()]);
  const target = { targetType: 'spark', targetId: await createSpark(sender, recipient) } as const;
  await fileReport(recipient, target);
  await seedReply(await seedMoment(recipient), sender, { text: 'A rude reply' });
  await fileReport(recipient, target);

  await signInAsModerator(page);

  await expect(page.getByRole('region', { name: 'Review' })).toContainText('A rude reply');
});

test('a decision leaves open the reports that are older than a flag but not on screen', async ({ page }) => {
  const author = await createUser();
  await fileReport(await createUser(), { targetType: 'user', targetId: author.id });
  const [report] = await listReports();
  const batch = database.batch();
  // A review shows the 50 oldest reports.
  for (let index = 1; index <= 50; index += 1) {
    const id = randomUUID();
    batch.set(getReports(database).doc(id), { ...report, id, createdAt: report.createdAt - index });
  }
  await batch.commit();
  await callFunction('saveProfile', author, { bio: PENDING_WORD });
  await signInAsModerator(page);

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('button', { name: 'Within the rules' }).click();
  await page.keyboard.press('Enter');

  await expect(page.getByText('Dismissed, and added to the audit log')).toBeVisible();
  expect((await listReports()).at(-1)).toMatchObject({ id: report.id, state: 'open' });
});

test('a report about a moderator stays out of their queue and their own page', async ({ page }) => {
  const [reporter, author] = await Promise.all([createUser(), createUser({ profile: { displayName: 'Viktor' } })]);
  const moderatorId = await signInAsModerator(page);

  await fileReport(reporter, { targetType: 'user', targetId: moderatorId });
  await fileReport(reporter, { targetType: 'user', targetId: author.id });

  await expect(page.getByRole('list', { name: 'Queue' }).getByRole('listitem')).toHaveText([/Viktor/]);
  await page.goto(`${WEBSITE_URL}/admin#/members/${moderatorId}`);
  await expect(page.getByRole('heading', { name: 'This is your own account' })).toBeVisible();
});

test('the audit log lists a decision', async ({ page }) => {
  const review = await reportAndReview(await createUser(), { targetType: 'user', targetId: (await createUser()).id });
  await callAsModerator('dismissReview', await createModerator('Kim'), { review, reason: 'Within the rules' });
  await signInAsModerator(page);

  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByText('Within the rules')).toBeVisible();
});

test("the audit log continues past the rules' limit on a query", async ({ page }) => {
  const review = await reportAndReview(await createUser(), { targetType: 'user', targetId: (await createUser()).id });
  await callAsModerator('dismissReview', await createModerator('Kim'), { review, reason: 'The oldest decision' });
  const oldestEntry = (await getAuditLog(database).get()).docs[0].data();
  const batch = database.batch();
  for (let index = 1; index <= MAX_QUERY_LIMIT; index += 1) {
    const entry = { ...oldestEntry, id: randomUUID(), reason: 'Newer', createdAt: oldestEntry.createdAt + index };
    batch.set(getAuditLog(database).doc(entry.id), entry);
  }
  await batch.commit();
  await signInAsModerator(page);

  await page.getByRole('link', { name: 'Audit log' }).click();
  // A page has 50 entries.
  for (let count = 50; count <= MAX_QUERY_LIMIT; count += 50) {
    await page.getByRole('button', { name: 'Show older' }).click();
  }

  await expect(page.getByText('The oldest decision')).toBeVisible();
});

test("a hold is listed with the member's held evidence", async ({ page }) => {
  const author = await createUser({ profile: { displayName: 'Viktor' } });
  await fileReport(await createUser(), { targetType: 'user', targetId: author.id });
  await callAsModerator('placeHold', await createModerator('Kim'), { userId: author.id, reason: 'Investigation' });
  await signInAsModerator(page);

  await page.getByRole('link', { name: 'Holds' }).click();
  await page.getByRole('link', { name: 'Viktor' }).last().click();

  await expect(page.getByRole('heading', { name: /^Held report/ })).toBeVisible();
});

test('markup in a name, a bio and a note stays text', async ({ page }) => {
  const [displayName, bio, note] = ['<b>Eve</b>', '<img src=x onerror=alert(1)> {{name}}', '<script>$t(key)</script>'];
  const author = await createUser({ profile: { displayName, bio } });
  await fileReport(await createUser(), { targetType: 'user', targetId: author.id, note });

  await signInAsModerator(page);

  const review = page.getByRole('region', { name: 'Review' });
  for (const text of [displayName, bio, note]) await expect(review).toContainText(text);
  await expect(page.locator('main').locator('b, img, script')).toHaveCount(0);
});

test('image and voice evidence loads on request', async ({ page }) => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await seedMediaMessage(chatId, sender, 'image', await createJpeg());
  await seedMediaMessage(chatId, sender, 'voice', readVoiceFixture());
  await fileReport(recipient, { targetType: 'conversation', targetId: chatId });
  await signInAsModerator(page);

  await page.getByRole('button', { name: 'Show image' }).click();
  await page.getByRole('button', { name: 'Play voice message' }).click();

  await expect(page.getByRole('img', { name: 'Evidence' })).toHaveJSProperty('naturalWidth', 320);
  await expect(page.locator('audio')).toHaveJSProperty('readyState', 4);
});

test('a report from a chat offers to hide the messages', async ({ page }) => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  await sendText(sender, chatId, 'Rude message');
  await fileReport(recipient, { targetType: 'conversation', targetId: chatId });
  await signInAsModerator(page);

  await page.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('radio', { name: 'Only their reported messages' }).check();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Harassment');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
  expect(await listMessages(chatId)).toMatchObject([{ moderationState: 'hidden' }]);
});

test('the evidence shows a plan, a quote and a like', async ({ page }) => {
  const { sender, recipient, chatId } = await createUsersWithChat();
  const { id: messageId } = await sendText(recipient, chatId, 'Not tonight');
  await callFunction('setMessageLiked', sender, { chatId, messageId, isLiked: true });
  await callFunction('sendMessage', sender, { chatId, kind: 'text', body: 'Why not', quotedMessageId: messageId });
  await sendPlan(sender, chatId);
  await fileReport(recipient, { targetType: 'conversation', targetId: chatId });

  await signInAsModerator(page);

  const review = page.getByRole('region', { name: 'Review' });
  for (const text of ['Liked by its recipient', 'Quoting: Not tonight', 'Plan to meet']) {
    await expect(review).toContainText(text);
  }
});

test('the suspended list continues past its first page', async ({ page }) => {
  await Promise.all(Array.from({ length: SAFETY_LIST_PAGE_SIZE + 1 }, () => createUser({ status: 'suspended' })));
  await signInAsModerator(page);
  await page.getByRole('link', { name: 'Suspended' }).click();

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('main').getByRole('listitem').nth(SAFETY_LIST_PAGE_SIZE)).toBeVisible();
});

test('revoking the role closes the open screen', async ({ page }) => {
  await revokeModeratorRole(database, await signInAsModerator(page));

  await expect(page.getByRole('heading', { name: 'You’re not a moderator' })).toBeVisible();
});

test('the public page deletes an account', async ({ page }) => {
  const email = createEmailAddress();
  const userId = await getAccountId(email);
  await page.goto(`${WEBSITE_URL}/delete-account`);

  await enterSignInCode(page, email);
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  expect((await getUser(userId))?.status).toBe('deleted');
});

test('the public page says that an address has no account', async ({ page }) => {
  await page.goto(`${WEBSITE_URL}/delete-account`);

  await enterSignInCode(page, createEmailAddress());
  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('alert')).toContainText('This address has no Nearlight account');
});
