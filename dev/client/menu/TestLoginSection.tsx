import { ListRow, RowGroup } from '@nearlight/client/src/components/shared';
import { useAction } from '@nearlight/client/src/hooks/shared/useAction';
import { signOut } from '@nearlight/client/src/services/account/signOut';
import { getServices } from '@nearlight/client/src/services/services';
import { signInWithCustomToken } from 'firebase/auth';
import { callDevServer, testLoginSchema, type TestLogin } from '../../devApi';
import { DEV_HOST } from '../devHost';
import type { DevMenuSectionProps } from './sectionProps';

const ROW_TEXTS: Record<TestLogin, { title: string; subtitle: string }> = {
  free: { title: 'Free', subtitle: 'Alex, with 5 Sparks a day' },
  plus: { title: 'Plus', subtitle: 'Robin, with filters and gold frames' },
  pro: { title: 'Pro', subtitle: 'Charlie, verified, with everything' },
  new: { title: 'New member', subtitle: 'A fresh account, at the age gate' },
};

export function TestLoginSection({ closeMenu }: DevMenuSectionProps) {
  const signIn = useAction(async (login: TestLogin) => {
    const { auth } = getServices();
    const customToken = await callDevServer(DEV_HOST, 'createTestLoginToken', { login });
    if (auth.currentUser) await signOut();
    await signInWithCustomToken(auth, customToken);
    closeMenu();
  });

  return (
    <RowGroup title="Test logins" footnote={signIn.error ? String(signIn.error) : undefined}>
      {testLoginSchema.options.map((login) => (
        <ListRow key={login} icon="person-outline" {...ROW_TEXTS[login]} onPress={() => signIn.run(login)} />
      ))}
    </RowGroup>
  );
}
