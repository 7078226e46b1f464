import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/shared/Button';
import { signOutAndReload } from '../../services/signIn';

export function NoAccessScreen({ userId }: { userId: string }) {
  return (
    <AuthLayout
      title="You’re not a moderator"
      message="If you should be, send this account ID to whoever runs Nearlight. This page opens as soon as they add you."
    >
      <p className="select-all rounded-input bg-surfaceMuted px-2 py-4 text-center text-sm font-semibold">{userId}</p>
      <Button variant="secondary" size="large" label="Sign out" onClick={signOutAndReload} />
    </AuthLayout>
  );
}
