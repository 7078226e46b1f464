import { create } from 'zustand';

/** A request in phase `sending` may already have reached the server, so its entry cannot be deleted. */
type SendProgress = { phase: 'uploading'; fraction: number } | { phase: 'sending' };

/** The attempt that is in flight, by outbox entry id. */
export const useSendProgressStore = create<Record<string, SendProgress | undefined>>(() => ({}));

export function setSendProgress(entryId: string, progress: SendProgress | undefined): void {
  useSendProgressStore.setState({ [entryId]: progress });
}
