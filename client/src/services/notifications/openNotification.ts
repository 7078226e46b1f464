import type { AppNotification } from '@nearlight/common';
import { openScreen } from '../../navigation/openScreen';
import { findChatId } from '../chat/chatList';

type NotificationSubject = Pick<AppNotification, 'kind' | 'actorId' | 'band'> &
  Partial<Pick<AppNotification, 'chatId' | 'momentId'>>;

export function openActorProfile({ actorId, band, momentId }: NotificationSubject): void {
  openScreen('ProfileDetail', { userId: actorId, band, source: 'notification', momentId }, 'Pulse');
}

/** Opens the screen that a notification is about. */
export function openNotification(subject: NotificationSubject): void {
  const { kind, actorId, momentId } = subject;
  // An accepted Spark is no longer in the inbox.
  const chatId = kind === 'sparkReceived' ? findChatId(actorId) : subject.chatId;
  if (kind === 'unknown') openScreen('Notifications', undefined);
  else if (kind === 'momentHidden') openScreen('OwnMoments', undefined, 'Moments');
  else if (kind === 'sparkReceived' && !chatId) openScreen('Sparks', undefined, 'Chats');
  else if (kind === 'momentReply' && momentId) openScreen('OwnMoment', { momentId }, 'Moments');
  else if (chatId) openScreen('Conversation', { chatId }, 'Chats');
  else openActorProfile(subject);
}
