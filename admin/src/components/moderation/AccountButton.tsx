import type { ModeratedUser } from '@nearlight/common';
import { ACTIONS } from '../../constants/labels';
import { callApi } from '../../services/callApi';
import { Button } from '../shared/Button';
import { useOpenAction } from './ActionProvider';
import { getUserName } from './UserHeader';

/** Suspends the user, or reinstates a suspended one. */
export function AccountButton({ user }: { user: ModeratedUser }) {
  const openAction = useOpenAction();
  const isSuspended = user.suspensionReason !== null;
  const action = isSuspended ? 'reinstate' : 'suspend';

  function handleClick(): void {
    openAction({
      action,
      subject: getUserName(user),
      submit: (reason, requestId) => callApi(`${action}User`, { userId: user.id, reason }, requestId),
    });
  }

  return (
    <Button
      size="small"
      variant={isSuspended ? 'secondary' : 'dangerSoft'}
      icon={ACTIONS[action].icon}
      label={ACTIONS[action].verb}
      onClick={handleClick}
    />
  );
}
