import type { AppNotification } from '@nearlight/common';
import type { IconName } from '../../constants/icons';

export const KIND_ICONS: Record<AppNotification['kind'], IconName> = {
  sparkReceived: 'flash',
  sparkAccepted: 'heart',
  message: 'chatbubbles',
  momentReply: 'chatbubble',
  nearby: 'radio-outline',
  momentHidden: 'eye-off-outline',
  unknown: 'arrow-up-circle-outline',
};
