import { createAccountStore } from '../../core/accountStore';

/** The uploaded fraction, by outbox entry id, while an upload runs. */
export const useUploadProgressStore = createAccountStore<Record<string, number | undefined>>({
  name: 'uploadProgress',
  initialState: {},
});
