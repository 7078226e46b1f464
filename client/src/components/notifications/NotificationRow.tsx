import { hasActor, type AppNotification } from '@nearlight/common';
import { memo } from 'react';
import { useWaitingSpark } from '../../hooks/sparks/useSparks';
import { ReceivedSparkCard } from '../sparks/ReceivedSparkCard';
import { ActorNotificationRow } from './ActorNotificationRow';
import { SystemNotificationRow } from './SystemNotificationRow';

interface NotificationRowProps {
  notification: AppNotification;
  isNew: boolean;
}

export const NotificationRow = memo(function NotificationRow(props: NotificationRowProps) {
  const { kind, sparkId } = props.notification;
  const waitingSpark = useWaitingSpark(({ id }) => kind === 'sparkReceived' && id === sparkId);

  if (waitingSpark !== undefined) return <ReceivedSparkCard spark={waitingSpark} hasHeadline />;
  return hasActor(kind) ? <ActorNotificationRow {...props} kind={kind} /> : <SystemNotificationRow {...props} />;
});
