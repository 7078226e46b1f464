import { LEGAL_DOCUMENT_NAMES } from '@nearlight/common';
import { readVoiceFixture } from '@nearlight/server/test/media';
import { createUsersWithChat } from '@nearlight/server/test/messages';
import { seedMediaMessage } from '@nearlight/server/test/moderation';
import { createOnboardingUser, createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';

test('settings, help and deletion', async ({ openApp }) => {
  const { page, navigate, captureScreen, failRequests } = await openApp({
    user: await createUser({ tier: 'pro', profile: { appearOffline: true } }),
  });
  await navigate('Settings');
  await captureScreen('settings', { hasVariants: true });

  await page.getByRole('button', { name: 'Language' }).click();
  await captureScreen('language');
  await page.getByRole('radio', { name: 'Same as phone' }).click();

  await failRequests('exportAccountData');
  await page.getByRole('button', { name: 'Download my data' }).click();
  await expect(page.getByText('No connection')).toBeVisible();
  await captureScreen('export-offline');

  await navigate('Help');
  await captureScreen('help', { hasVariants: true });

  await navigate('DeleteAccount');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen('delete', { hasVariants: true });

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await captureScreen('deleted');
});

test('legal pages', async ({ openApp }) => {
  const { navigate, captureScreen } = await openApp();
  for (const name of LEGAL_DOCUMENT_NAMES) {
    await navigate('Legal', { name });
    await captureScreen(`legal-${name}`, { hasVariants: name === 'privacy' });
  }
});

test('not eligible', async ({ openApp }) => {
  const user = await createOnboardingUser({ status: 'ineligible', birthDate: '2015-04-02' });
  const { captureScreen } = await openApp({ user });
  await captureScreen('not-eligible', { hasVariants: true });
});

test('not eligible by the store’s age signal', async ({ openApp }) => {
  const user = await createOnboardingUser({
    status: 'ineligible',
    birthDate: '2015-04-02',
    isBirthDateProvisional: true,
  });
  const { captureScreen } = await openApp({ user });
  await captureScreen('not-eligible-provisional');
});

test('suspended', async ({ openApp }) => {
  const user = await createUser({ status: 'suspended', suspensionReason: 'Repeated requests for money in chats.' });
  const { captureScreen } = await openApp({ user });
  await captureScreen('suspended', { hasVariants: true });
});

test('an export with media', async ({ openApp }) => {
  const { sender, chatId } = await createUsersWithChat();
  await seedMediaMessage(chatId, sender, 'voice', readVoiceFixture());
  const { page, navigate, captureScreen, holdRequests } = await openApp({ user: sender });
  await navigate('Settings');
  await holdRequests('exportMediaFile');

  await page.getByRole('button', { name: 'Download my data' }).click();

  await expect(page.getByText('Adding media: 1 of 1')).toBeVisible();
  await captureScreen('export-progress');
});
