import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { migrateSavedLists } from './migrateSavedLists';
import { deleteSavedState, readSavedState, writeSavedState } from './savedState';
import { combineSubscriptions, type Unsubscribe } from './subscriptions';

const KEY_PREFIX = 'nearlight/accounts/';

interface AccountStoreOptions<State, SavedState> {
  /** The storage key. Unique among account stores. */
  name: string;
  initialState: State;
  /** The fields to save. Fields that it omits stay in memory. Give a field that is added later a default. */
  schema?: z.ZodObject & z.ZodType<NoInfer<SavedState>>;
  /** Returns the input of `schema`, such as a bounded subset of a state that can grow without limit. */
  selectSavedState?: (state: State) => object;
  /** Returns the change that removes everything about `userId`, who has become unavailable. */
  removeUser?: (state: State, userId: string, isBlocked: boolean) => Partial<State>;
}

interface RegisteredStore {
  /** Reads the saved state, and returns the function that applies it and starts saving. */
  loadSavedState: (userId: string) => Promise<() => Unsubscribe>;
  reset: () => void;
  removeUser: (userId: string, isBlocked: boolean) => void;
}

const storesByName = new Map<string, RegisteredStore>();

/** Creates a zustand store that holds the data of one account, is saved on the device, and is cleared at sign-out. */
export function createAccountStore<State extends object, SavedState = Partial<State>>({
  name,
  initialState,
  schema,
  selectSavedState = (state) => state,
  removeUser,
}: AccountStoreOptions<State, SavedState>): UseBoundStore<StoreApi<State>> {
  const store = create<State>(() => initialState);
  const savedFields = Object.keys(schema?.shape ?? {});

  function pickSavedFields(state: object) {
    return Object.fromEntries(Object.entries(state).filter(([field]) => savedFields.includes(field)));
  }

  async function loadSavedState(userId: string) {
    const key = `${KEY_PREFIX}${userId}/${name}`;
    const savedState = schema ? await readSavedState<SavedState>(key, schema) : null;
    return () => {
      store.setState({ ...initialState, ...savedState }, true);
      return store.subscribe((state, previousState) => {
        if (shallow(pickSavedFields(state), pickSavedFields(previousState))) return;
        void writeSavedState(key, pickSavedFields(selectSavedState(state)));
      });
    };
  }

  storesByName.set(name, {
    loadSavedState,
    reset: () => store.setState(initialState, true),
    removeUser: (userId, isBlocked) => store.setState((state) => removeUser?.(state, userId, isBlocked) ?? state),
  });
  return store;
}

/** Fills every account store from the saved state of `userId`. The result stops saving and empties the stores. */
export async function openAccountStores(userId: string): Promise<Unsubscribe> {
  await migrateSavedLists(`${KEY_PREFIX}${userId}/`);
  const stores = [...storesByName.values()];
  const loadedStores = await Promise.all(stores.map((store) => store.loadSavedState(userId)));
  const stopSaving = combineSubscriptions(loadedStores.map((applyState) => applyState()));
  return () => {
    stopSaving();
    stores.forEach((store) => store.reset());
  };
}

export function deleteSavedAccounts(): Promise<void> {
  return deleteSavedState((key) => key.startsWith(KEY_PREFIX));
}

/** For the availability module only. */
export function removeUserFromStores(userId: string, isBlocked: boolean): void {
  storesByName.forEach((store) => store.removeUser(userId, isBlocked));
}
