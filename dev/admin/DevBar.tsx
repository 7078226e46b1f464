import { Button } from '@nearlight/admin/src/components/shared/Button';
import { onAuthStateChanged, signInWithCustomToken, type Auth } from 'firebase/auth';
import { useEffect, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { callDevServer, extractSignInCode, LOOPBACK_HOST } from '../devApi';

function DevBar({ auth }: { auth: Auth }) {
  const [isSignedOut, setIsSignedOut] = useState(false);
  const [codeLabel, setCodeLabel] = useState('Dev: newest code');
  useEffect(() => onAuthStateChanged(auth, (user) => setIsSignedOut(user === null)), [auth]);

  async function signInAsModerator(): Promise<void> {
    await signInWithCustomToken(auth, await callDevServer(LOOPBACK_HOST, 'createModeratorToken', {}));
  }

  async function showNewestCode(): Promise<void> {
    const [mail] = await callDevServer(LOOPBACK_HOST, 'listMails', {});
    setCodeLabel(mail === undefined ? 'Dev: no mail yet' : `Dev: ${extractSignInCode(mail)}`);
  }

  if (!isSignedOut) return null;
  return (
    <div style={{ position: 'fixed', right: 16, bottom: 16, display: 'flex', gap: 8 }}>
      <Button variant="outline" size="small" label={codeLabel} onClick={showNewestCode} />
      <Button variant="outline" size="small" label="Dev: test moderator" onClick={signInAsModerator} />
    </div>
  );
}

/** Offers the test login and the newest sign-in code while nobody is signed in. */
export function mountDevBar(auth: Auth): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(<DevBar auth={auth} />);
}
