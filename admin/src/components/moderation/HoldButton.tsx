import { ACTIONS } from '../../constants/labels';
import { callApi } from '../../services/callApi';
import { Button } from '../shared/Button';
import { useOpenAction } from './ActionProvider';

export function HoldButton({ userId, action }: { userId: string; action: 'placeHold' | 'liftHold' }) {
  const openAction = useOpenAction();
  const { verb, icon } = ACTIONS[action];

  function handleClick(): void {
    openAction({
      action,
      subject: 'on this case',
      submit: (reason, requestId) => callApi(action, { userId, reason }, requestId),
    });
  }

  return <Button size="small" variant="outline" icon={icon} label={verb} onClick={handleClick} />;
}
