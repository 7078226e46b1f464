import { normalizeText, validateText, type PlanResponse } from '@nearlight/common';
import { randomUUID } from 'expo-crypto';
import { selectDraft, updateDraft, useDraftStore } from '../../stores/chat/draftStore';
import { createFileName } from '../../stores/media/mediaCacheStore';
import type { EncodedImage } from '../media/encodeImage';
import { unsentFiles } from '../media/mediaFiles';
import { messageOutbox } from './messageOutbox';
import type { ChatAddress, MessageEntry } from './queuedMessage';

// The draft is read from the store, not from a render, so that a double tap sends it once.
function getDraft(recipientId: string) {
  return selectDraft(useDraftStore.getState(), recipientId);
}

export function sendDraftText(address: ChatAddress): void {
  const { text, quotedMessageId } = getDraft(address.recipientId);
  if (validateText(text, 'message') !== null) return;
  messageOutbox.enqueue({ ...address, kind: 'text', body: normalizeText(text, 'message'), quotedMessageId });
  updateDraft(address.recipientId, { text: '', quotedMessageId: null });
}

export function sendDraftRecording(address: ChatAddress): void {
  const { recording, quotedMessageId } = getDraft(address.recipientId);
  if (recording === null) return;
  messageOutbox.enqueue({ ...address, ...recording, kind: 'voice', mediaKey: null, quotedMessageId });
  updateDraft(address.recipientId, { recording: null, quotedMessageId: null });
}

export async function sendImage(address: ChatAddress, { bytes, width, height }: EncodedImage): Promise<void> {
  const fileName = createFileName(randomUUID(), 'image');
  await unsentFiles.write(fileName, bytes);
  const { quotedMessageId } = getDraft(address.recipientId);
  messageOutbox.enqueue({ ...address, kind: 'image', fileName, width, height, mediaKey: null, quotedMessageId });
  updateDraft(address.recipientId, { quotedMessageId: null });
}

export function sendPlanResponse(address: ChatAddress, planMessageId: string, response: PlanResponse): void {
  messageOutbox.enqueue({ ...address, kind: 'planResponse', planMessageId, response });
}

/** Moves the text of a rejected message back into the composer, before anything typed since. */
export function editRejectedText({ id, payload }: MessageEntry): void {
  if (payload.kind !== 'text') return;
  const text = [payload.body, getDraft(payload.recipientId).text].filter(Boolean).join('\n');
  updateDraft(payload.recipientId, { text, quotedMessageId: payload.quotedMessageId });
  messageOutbox.remove(id);
}
