import { randomUUID } from 'expo-crypto';
import { hasErrorReason } from '../../core/apiErrors';
import { assertValidText } from '../../core/assertValidText';
import { callApi } from '../../core/callApi';
import {
  setMomentDraft,
  setReplyDraft,
  useMomentDraftStore,
  useMomentFeedStore,
  useOwnMomentsStore,
} from '../../stores/moments/momentsStore';
import { requestProfileCards } from '../../stores/profile/profileCardStore';
import { removeMomentFromCaches } from './momentRemoval';

function prependOnce<Moment extends { id: string }>(moments: Moment[], newMoment: Moment): Moment[] {
  return [newMoment, ...moments.filter((moment) => moment.id !== newMoment.id)];
}

/** Posts the draft, and clears it only when the server has stored it. */
export async function postMomentDraft(cell: string): Promise<void> {
  const { momentText: text, momentRequestId } = useMomentDraftStore.getState();
  assertValidText(text, 'moment');
  const requestId = momentRequestId ?? randomUUID();
  useMomentDraftStore.setState({ momentRequestId: requestId });

  const { moment } = await callApi('createMoment', { cell, text }, { requestId });
  useMomentFeedStore.setState(({ moments, revision }) => ({
    moments: prependOnce(moments, moment),
    revision: revision + 1,
  }));
  useOwnMomentsStore.setState(({ moments, revision }) => ({
    moments: prependOnce(moments, { ...moment, replies: [], nextCursor: null }),
    revision: revision + 1,
  }));
  if (useMomentDraftStore.getState().momentText === text) setMomentDraft('');
}

/** The cause may be the author, whose other Moments then go too. */
function removeUnavailableMoment(momentId: string): void {
  const moment = useMomentFeedStore.getState().moments.find(({ id }) => id === momentId);
  if (moment !== undefined) requestProfileCards([moment.authorId], 0);
  removeMomentFromCaches(momentId);
}

export async function sendReplyDraft(momentId: string): Promise<void> {
  const text = useMomentDraftStore.getState().replyTexts[momentId] ?? '';
  assertValidText(text, 'reply');
  try {
    const { text: viewerReply } = await callApi('replyToMoment', { momentId, text });
    useMomentFeedStore.setState(({ moments, revision }) => ({
      moments: moments.map((moment) => (moment.id === momentId ? { ...moment, viewerReply } : moment)),
      revision: revision + 1,
    }));
    setReplyDraft(momentId, '');
  } catch (error) {
    if (hasErrorReason(error, 'momentUnavailable')) removeUnavailableMoment(momentId);
    throw error;
  }
}

export async function deleteMoment(momentId: string): Promise<void> {
  await callApi('deleteMoment', { momentId });
  removeMomentFromCaches(momentId);
}
