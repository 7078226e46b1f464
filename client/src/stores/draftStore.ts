import { countSchema, waveformSchema } from '@nearlight/common';
import { z } from 'zod';
import { createAccountStore } from './accountStore';

/** `fileName` is in unsentFiles. */
export const recordingSchema = z.object({ fileName: z.string(), durationMs: countSchema, waveform: waveformSchema });

export type Recording = z.infer<typeof recordingSchema>;

const draftSchema = z.object({ text: z.string(), recording: recordingSchema.nullable() });

type Draft = z.infer<typeof draftSchema>;

interface DraftState {
  /** By the id of the other user. */
  drafts: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = { text: '', recording: null };

function removeDraft({ drafts }: DraftState, userId: string): DraftState {
  return { drafts: Object.fromEntries(Object.entries(drafts).filter(([key]) => key !== userId)) };
}

export const useDraftStore = createAccountStore<DraftState>({
  name: 'chatDrafts',
  initialState: { drafts: {} },
  schema: z.object({ drafts: z.record(z.string(), draftSchema) }),
  removeUser: removeDraft,
});

export function selectDraft({ drafts }: DraftState, recipientId: string): Draft {
  return drafts[recipientId] ?? EMPTY_DRAFT;
}

export function updateDraft(recipientId: string, change: Partial<Draft>): void {
  useDraftStore.setState((state) => {
    const draft = { ...selectDraft(state, recipientId), ...change };
    const isEmpty = draft.text === '' && draft.recording === null;
    return isEmpty ? removeDraft(state, recipientId) : { drafts: { ...state.drafts, [recipientId]: draft } };
  });
}
