import type { Profile, Tier, User } from '@nearlight/common';
import { createOnboardingUser, createUser } from '@nearlight/server/test/users';
import type { TestLogin } from '../../devApi';
import { createSignInToken } from '../signIn';

export type TestUsers = Record<Tier, User>;

/** From the city's centre, these traits make Mira a match above 90%. */
const SHARED_PROFILE: Partial<Profile> = {
  bio: 'Early swimmer, late reader. I know a bench with the best view in town and I am willing to share it.',
  interests: ['hiking', 'books', 'coffee', 'swimming'],
  intentions: ['friendship', 'dating'],
  languages: ['en', 'de'],
};

export async function createTestUsers(): Promise<TestUsers> {
  return {
    free: await createUser({ profile: { ...SHARED_PROFILE, displayName: 'Alex', gender: 'man' } }),
    plus: await createUser({
      tier: 'plus',
      profile: { ...SHARED_PROFILE, displayName: 'Robin', gender: 'woman' },
      wallet: { ultraBalance: 1 },
    }),
    pro: await createUser({
      tier: 'pro',
      verified: true,
      profile: { ...SHARED_PROFILE, displayName: 'Charlie', gender: 'nonBinary' },
      wallet: { ultraBalance: 5 },
    }),
  };
}

export async function createTestLoginToken(testUsers: TestUsers, login: TestLogin): Promise<string> {
  const user = login === 'new' ? await createOnboardingUser() : testUsers[login];
  return createSignInToken(user.id);
}
