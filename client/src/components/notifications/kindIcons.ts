import type { NotificationKind } from '@nearlight/common';
import type { IconName } from '../../constants/icons';

export const KIND_ICONS: Record<NotificationKind, IconName> = {
  sparkReceived: 'flash',
  sparkAccepted: 'heart',
  message: 'chatbubbles',
  momentReply: 'chatbubble',
  nearby: 'radio-outline',
};
