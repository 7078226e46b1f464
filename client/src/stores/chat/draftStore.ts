import { countSchema, idSchema, waveformSchema } from '@nearlight/common';
import * as z from 'zod';
import { createAccountStore } from '../../core/accountStore';

/** `fileName` is in unsentFiles. */
export const recordingSchema = z.object({ fileName: z.string(), durationMs: countSchema, waveform: waveformSchema });

export type Recording = z.infer<typeof recordingSchema>;

const draftSchema = z.object({
  text: z.string(),
  recording: recordingSchema.nullable(),
  quotedMessageId: idSchema.nullable().default(null),
  /** True from when the chat or its other user became unavailable, until the next edit. */
  isUndeliverable: z.boolean().default(false),
});

type Draft = z.infer<typeof draftSchema>;

interface DraftState {
  /** By the id of the other user. */
  drafts: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = { text: '', recording: null, quotedMessageId: null, isUndeliverable: false };

function removeDraft({ drafts }: DraftState, userId: string): DraftState {
  return { drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== userId)) };
}

function flagDraft({ drafts }: DraftState, userId: string): DraftState {
  const draft = drafts[userId];
  if (draft === undefined) return { drafts };
  // A later chat with the same user does not contain the quoted message.
  return { drafts: { ...drafts, [userId]: { ...draft, quotedMessageId: null, isUndeliverable: true } } };
}

export const useDraftStore = createAccountStore<DraftState>({
  name: 'chatDrafts',
  initialState: { drafts: {} },
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  // The text is the signed-in user's own, and the other user may become available again.
  removeUser: flagDraft,
});

export function selectDraft({ drafts }: DraftState, recipientId: string): Draft {
  return drafts[recipientId] ?? EMPTY_DRAFT;
}

export function updateDraft(recipientId: string, change: Partial<Draft>): void {
  useDraftStore.setState((state) => {
    const draft = { ...selectDraft(state, recipientId), ...change, isUndeliverable: false };
    const isEmpty = draft.text === '' && draft.recording === null && draft.quotedMessageId === null;
    return isEmpty ? removeDraft(state, recipientId) : { drafts: { ...state.drafts, [recipientId]: draft } };
  });
}

export function markDraftUndeliverable(recipientId: string): void {
  useDraftStore.setState((state) => flagDraft(state, recipientId));
}

export function discardDraft(recipientId: string): void {
  useDraftStore.setState((state) => removeDraft(state, recipientId));
}
