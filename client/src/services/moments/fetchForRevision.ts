/** Repeats `sendRequest` when the store changed meanwhile, so that a response cannot undo a block, post or deletion. */
export async function fetchForRevision<Response>(
  store: { getState: () => { revision: number } },
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  for (;;) {
    const { revision } = store.getState();
    const response = await sendRequest();
    if (store.getState().revision === revision) return response;
  }
}
