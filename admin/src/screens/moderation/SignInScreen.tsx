import { AuthLayout } from '../../components/auth/AuthLayout';
import { CodeSignInForm } from '../../components/auth/CodeSignInForm';

export function SignInScreen() {
  return (
    <AuthLayout title="Sign in" message="For Nearlight’s moderators. The session ends when you close this tab.">
      <CodeSignInForm locale="en" submitButton={{ label: 'Sign in' }} />
    </AuthLayout>
  );
}
