import { moderatorSchema } from '@nearlight/common';
import { onAuthStateChanged, type User } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect, useState } from 'react';
import { getServices } from '../services/services';

type Session =
  | { status: 'loading'; userId?: never }
  | { status: 'signedOut'; userId?: never }
  | { status: 'noAccess'; userId: string }
  | { status: 'moderator'; userId: string; name: string };

/** Follows the moderator's record, so that granting or revoking the role changes the screen without a new sign-in. */
function subscribeToRole(user: User, onChange: (session: Session) => void): () => void {
  const denyAccess = () => onChange({ status: 'noAccess', userId: user.uid });

  async function grantAccess(name: string): Promise<void> {
    const hasClaim = async (forceRefresh: boolean) => (await user.getIdTokenResult(forceRefresh)).claims.moderator;
    if ((await hasClaim(false)) || (await hasClaim(true))) onChange({ status: 'moderator', userId: user.uid, name });
    else denyAccess();
  }

  return onSnapshot(
    doc(getServices().firestore, 'moderators', user.uid),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      if (snapshot.exists()) grantAccess(moderatorSchema.parse(snapshot.data()).name).catch(denyAccess);
      else denyAccess();
    },
    denyAccess,
  );
}

export function useSession(): Session {
  const [user, setUser] = useState<User | null>();
  const [session, setSession] = useState<Session>({ status: 'loading' });

  useEffect(() => onAuthStateChanged(getServices().auth, setUser), []);
  useEffect(() => (user ? subscribeToRole(user, setSession) : undefined), [user]);

  if (user === null) return { status: 'signedOut' };
  return session.userId === user?.uid ? session : { status: 'loading' };
}
