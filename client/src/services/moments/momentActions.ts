import { randomUUID } from 'expo-crypto';
import { hasErrorReason } from '../../core/apiErrors';
import { assertValidText } from '../../core/assertValidText';
import { checkAvailability } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { setMomentDraft, setReplyDraft, useMomentDraftStore } from '../../stores/moments/momentsStore';
import { momentFeed, storeViewerReply } from './momentFeed';
import { removeMoments } from './momentRemoval';
import { ownMomentList } from './ownMoments';

/** Posts the draft, and clears it only when the server has stored it. */
export async function postMomentDraft(cell: string): Promise<void> {
  const { momentText: text, momentRequestId } = useMomentDraftStore.getState();
  assertValidText(text, 'moment');
  const requestId = momentRequestId ?? randomUUID();
  useMomentDraftStore.setState({ momentRequestId: requestId });

  const { moment } = await callApi('createMoment', { cell, text }, { requestId });
  momentFeed.updateItems((moments) => [moment, ...moments]);
  ownMomentList.updateItems((moments) => [{ ...moment, replies: [], nextCursor: null, isHidden: false }, ...moments]);
  if (useMomentDraftStore.getState().momentText === text) setMomentDraft('');
}

/** momentUnavailable can mean that authorId is unavailable, so that is checked too. */
function removeUnavailableMoment(momentId: string): void {
  const moment = momentFeed.useStore.getState().items.find(({ id }) => id === momentId);
  if (moment !== undefined) checkAvailability(moment.authorId);
  removeMoments(({ id }) => id === momentId);
}

export async function sendReplyDraft(momentId: string): Promise<void> {
  const text = useMomentDraftStore.getState().replyTexts[momentId] ?? '';
  assertValidText(text, 'reply');
  try {
    const { text: viewerReply } = await callApi('replyToMoment', { momentId, text });
    storeViewerReply(momentId, viewerReply);
    setReplyDraft(momentId, '');
  } catch (error) {
    if (hasErrorReason(error, 'momentUnavailable')) removeUnavailableMoment(momentId);
    throw error;
  }
}

export async function deleteMoment(momentId: string): Promise<void> {
  await callApi('deleteMoment', { momentId });
  removeMoments(({ id }) => id === momentId);
}
