import type { LastMessage } from '@nearlight/common';
import type { IconName } from '../../constants/icons';
import { i18n } from '../../locales/i18n';
import type { QueuedMessage } from './queuedMessage';

export interface MessagePreview {
  text: string;
  icon?: IconName;
}

type PreviewSource = Pick<LastMessage, 'kind' | 'preview' | 'planState' | 'isHidden'>;

/** Describes a message in one line, for the Chats tab and for a quote. */
export function getMessagePreview({ kind, preview, planState, isHidden }: PreviewSource): MessagePreview {
  // Version 1.1.0 marked a hidden text only by its empty preview.
  if (isHidden || (kind === 'text' && preview === '')) {
    return { text: i18n.t('chat.message.removed'), icon: 'eye-off-outline' };
  }
  if (kind === 'text') return { text: preview };
  if (kind === 'image') return { text: i18n.t('media.image.name'), icon: 'image-outline' };
  if (kind === 'voice') return { text: i18n.t('media.voice.name'), icon: 'mic-outline' };
  if (kind === 'plan') return { text: i18n.t('chat.plan.preview', { place: preview }), icon: 'calendar-outline' };
  if (kind === 'planResponse' && planState !== null && planState !== 'proposed') {
    return { text: i18n.t(`chat.plan.responsePreviews.${planState}`), icon: 'calendar-outline' };
  }
  return { text: i18n.t('chat.message.unknown'), icon: 'arrow-up-circle-outline' };
}

export function getQueuedMessagePreview(payload: QueuedMessage): MessagePreview {
  const source = { kind: payload.kind, preview: '', planState: null, isHidden: false };
  if (payload.kind === 'text') return getMessagePreview({ ...source, preview: payload.body });
  if (payload.kind === 'plan') return getMessagePreview({ ...source, preview: payload.place });
  if (payload.kind === 'planResponse') return getMessagePreview({ ...source, planState: payload.response });
  return getMessagePreview(source);
}
