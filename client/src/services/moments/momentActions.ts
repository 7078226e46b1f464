import { randomUUID } from 'expo-crypto';
import { assertValidText } from '../../core/assertValidText';
import { callApi } from '../../core/callApi';
import { setMomentDraft, useMomentDraftStore } from '../../stores/moments/momentsStore';
import { momentFeed } from './momentFeed';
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

export async function deleteMoment(momentId: string): Promise<void> {
  await callApi('deleteMoment', { momentId });
  removeMoments(({ id }) => id === momentId);
}
