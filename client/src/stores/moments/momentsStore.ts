import { idSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

const MAX_REPLY_DRAFT_COUNT = 20;

const draftsSchema = z.object({
  momentText: z.string(),
  /** Kept until the text changes, so that posting again after a lost response creates no second Moment. */
  momentRequestId: idSchema.nullable(),
  /** By Moment id. */
  replyTexts: z.record(z.string(), z.string()),
});

export const useMomentDraftStore = createAccountStore<z.infer<typeof draftsSchema>>({
  name: 'momentDrafts',
  initialState: { momentText: '', momentRequestId: null, replyTexts: {} },
  schema: draftsSchema,
});

export function setMomentDraft(momentText: string): void {
  useMomentDraftStore.setState({ momentText, momentRequestId: null });
}

export function setReplyDraft(momentId: string, text: string): void {
  const otherDrafts = Object.entries(useMomentDraftStore.getState().replyTexts).filter(([id]) => id !== momentId);
  const drafts = text === '' ? otherDrafts : [...otherDrafts, [momentId, text] as const];
  useMomentDraftStore.setState({ replyTexts: Object.fromEntries(drafts.slice(-MAX_REPLY_DRAFT_COUNT)) });
}
