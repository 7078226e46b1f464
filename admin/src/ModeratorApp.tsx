import { Redirect, Route, Router, Switch } from 'wouter';
import { useHashLocation } from 'wouter/use-hash-location';
import { ActionProvider } from './components/moderation/ActionProvider';
import { Sidebar } from './components/moderation/Sidebar';
import { useSession } from './hooks/useSession';
import { AuditLogScreen } from './screens/moderation/AuditLogScreen';
import { HoldsScreen } from './screens/moderation/HoldsScreen';
import { NoAccessScreen } from './screens/moderation/NoAccessScreen';
import { QueueScreen } from './screens/moderation/QueueScreen';
import { SignInScreen } from './screens/moderation/SignInScreen';
import { SuspendedScreen } from './screens/moderation/SuspendedScreen';
import { UserScreen } from './screens/moderation/UserScreen';

export function ModeratorApp() {
  const session = useSession();
  if (session.status === 'loading') return <div role="status" aria-label="Loading" className="hero h-dvh" />;
  if (session.status === 'signedOut') return <SignInScreen />;
  if (session.status === 'noAccess') return <NoAccessScreen userId={session.userId} />;

  return (
    <Router hook={useHashLocation}>
      <ActionProvider>
        <div className="flex h-dvh flex-col lg:flex-row">
          <Sidebar userId={session.userId} name={session.name} />
          <main className="min-h-0 min-w-0 flex-1">
            <Switch>
              <Route path="/" component={QueueScreen} />
              <Route path="/suspended" component={SuspendedScreen} />
              <Route path="/holds" component={HoldsScreen} />
              <Route path="/audit-log" component={AuditLogScreen} />
              <Route path="/members/:userId">{({ userId }) => <UserScreen key={userId} userId={userId} />}</Route>
              <Redirect to="/" replace />
            </Switch>
          </main>
        </div>
      </ActionProvider>
    </Router>
  );
}
