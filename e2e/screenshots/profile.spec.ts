import { createOnboardingUser, createUser } from '@nearlight/server/test/users';
import { expect, test } from '../support/fixtures';

const BIO = 'Bookbinder by day. I collect cold lakes and second-hand maps.';

test('age gate', async ({ openApp }) => {
  const { page, captureScreen } = await openApp({ user: await createOnboardingUser() });
  await captureScreen('age-gate', { hasVariants: true });

  await page.getByLabel('Day').fill('31');
  await page.getByLabel('Month').fill('02');
  await page.getByLabel('Year').fill('1997');
  await captureScreen('age-gate-invalid');

  await page.getByLabel('Month').fill('03');
  await page.getByRole('button', { name: 'Continue' }).click();
  await captureScreen('age-gate-confirmation');
});

test('profile setup', async ({ openApp }) => {
  const { page, captureScreen } = await openApp({
    user: await createOnboardingUser({ birthDate: '1997-03-31' }),
    location: { permission: 'requestable', promptResult: 'denied' },
  });

  async function completeStep(name: string, optionNames: string[] = []) {
    for (const optionName of optionNames) await page.getByRole('checkbox', { name: optionName }).click();
    await captureScreen(name, { hasVariants: true });
    await page.getByRole('button', { name: 'Continue' }).click();
  }

  await page.getByLabel('Name').fill('Mira');
  await completeStep('setup-name');
  await page.getByText('Stuck?').waitFor();
  await captureScreen('setup-bio-empty', { hasVariants: true });
  await page.getByRole('button', { name: 'My ideal Sunday' }).click();
  await captureScreen('setup-bio-starter');
  await page.getByLabel('About you').fill(BIO);
  await completeStep('setup-bio');
  await completeStep('setup-interests', ['Hiking', 'Swimming', 'Books', 'Coffee']);
  await completeStep('setup-intentions', ['Friendship', 'Dating']);
  await captureScreen('setup-dating-unanswered');
  await page.getByRole('radio', { name: 'Woman' }).click();
  await completeStep('setup-dating', ['Non-binary people']);
  await completeStep('setup-languages', ['English', 'German']);
  await completeStep('setup-location');
  await completeStep('setup-location-denied');
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await captureScreen('setup-review', { hasVariants: true });
});

test('own profile', async ({ openApp }) => {
  const user = await createUser({
    tier: 'plus',
    verified: true,
    profile: {
      displayName: 'Mira',
      bio: BIO,
      interests: ['hiking', 'swimming', 'books', 'coffee', 'liveMusic'],
      intentions: ['friendship', 'dating'],
      gender: 'woman',
      languages: ['en', 'de'],
    },
  });
  const { page, captureScreen } = await openApp({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen('profile', { hasVariants: true });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen('sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen('edit', { hasVariants: true });
  await page.getByText('Never shown.').scrollIntoViewIfNeeded();
  await captureScreen('edit-dating');
  await page.getByRole('button', { name: 'Change: Interests' }).click();
  await captureScreen('edit-interests');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('textbox', { name: 'Name' }).fill('blockedword');
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText("This content can't be posted")).toBeInViewport();
  await captureScreen('edit-rejected');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('edit-discard');
});

test('hidden profile with the longest name', async ({ openApp }) => {
  const profile = { displayName: 'Maximiliane Wolkenstein-Okafor', bio: '', moderationState: 'hidden' } as const;
  const { page, captureScreen } = await openApp({ user: await createUser({ profile }) });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen('profile-hidden', { hasVariants: true });
});

test('hidden profile with a pending rewrite', async ({ openApp }) => {
  const user = await createUser({ profile: { moderationState: 'hidden', isRewritePending: true } });
  const { page, captureScreen } = await openApp({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await captureScreen('profile-rewrite-pending');
});

test('Dating questions for an earlier user', async ({ openApp }) => {
  const user = await createUser({ profile: { intentions: ['dating'], wasAskedDatingQuestions: false } });
  const { page, captureScreen } = await openApp({ user });
  await expect(page.getByText('Two questions for Dating')).toBeVisible();
  await captureScreen('dating-prompt', { hasVariants: true });
});
