import { createTextSchema, type MomentPreview } from '@nearlight/common';
import { hasErrorReason, NetworkError } from '../../core/apiErrors';
import { assertValidText } from '../../core/assertValidText';
import { checkAvailability } from '../../core/availability';
import { callApi } from '../../core/callApi';
import { setReplyDraft, useMomentDraftStore } from '../../stores/moments/momentsStore';
import { storeViewerReply } from './momentFeed';
import { removeMoments } from './momentRemoval';

async function fetchOwnReplyText({ id: momentId, authorId }: MomentPreview): Promise<string | undefined> {
  const { openings } = await callApi('getSparkOpenings', { keys: [{ userId: authorId, momentId }] });
  return openings.find(({ moment }) => moment.id === momentId)?.reply?.text;
}

/** Resolves to the text that the server has stored, which is an earlier attempt's if that one's response was lost. */
async function sendReply(moment: MomentPreview, text: string): Promise<string> {
  try {
    return (await callApi('replyToMoment', { momentId: moment.id, text })).text;
  } catch (error) {
    if (hasErrorReason(error, 'momentUnavailable')) {
      // momentUnavailable can mean that authorId is unavailable, so that is checked too.
      checkAvailability(moment.authorId);
      removeMoments(({ id }) => id === moment.id);
    }
    const mayBeStored = error instanceof NetworkError || hasErrorReason(error, 'replyAlreadySent');
    const storedText = mayBeStored ? await fetchOwnReplyText(moment) : undefined;
    if (storedText === undefined) throw error;
    return storedText;
  }
}

/** Sends the draft for `moment`, and clears it. Resolves to false if the Moment has an earlier reply instead. */
export async function sendReplyDraft(moment: MomentPreview): Promise<boolean> {
  const text = useMomentDraftStore.getState().replyTexts[moment.id] ?? '';
  assertValidText(text, 'reply');
  const storedText = await sendReply(moment, text);
  storeViewerReply(moment.id, storedText);
  setReplyDraft(moment.id, '');
  return storedText === createTextSchema('reply').parse(text);
}
