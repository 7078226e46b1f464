import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { logError } from './logError';

/** The version of everything in AsyncStorage. State of another version is not read. */
const SAVED_FORMAT_VERSION = 1;

/** Holds the id of the open account, or null. Every launch writes it, so only a new installation lacks it. */
export const USER_ID_KEY = 'nearlight/userId';

export async function isNewInstallation(): Promise<boolean> {
  try {
    return (await AsyncStorage.getItem(USER_ID_KEY)) === null;
  } catch (error) {
    logError(`Could not read key=${USER_ID_KEY}.`, error);
    return false;
  }
}

/** Returns null when `key` is absent, unreadable or invalid, so that a corrupt cache never stops the launch. */
export async function readSavedState<State>(key: string, schema: z.ZodType<State>): Promise<State | null> {
  try {
    const json = await AsyncStorage.getItem(key);
    if (json === null) return null;
    return z.object({ formatVersion: z.literal(SAVED_FORMAT_VERSION), state: schema }).parse(JSON.parse(json)).state;
  } catch (error) {
    // A JSON.parse message quotes the saved text, so only the error's name is logged.
    logError(`Discarded the saved state of key=${key}.`, error instanceof Error && error.name);
    return null;
  }
}

export async function writeSavedState(key: string, state: unknown): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ formatVersion: SAVED_FORMAT_VERSION, state }));
  } catch (error) {
    logError(`Could not save key=${key}.`, error);
  }
}

export async function deleteSavedState(shouldDelete: (key: string) => boolean): Promise<void> {
  try {
    await AsyncStorage.multiRemove((await AsyncStorage.getAllKeys()).filter(shouldDelete));
  } catch (error) {
    logError('Could not delete saved state.', error);
  }
}

/** Drops each invalid element, where z.array would discard the valid ones with it. */
export function createLenientArraySchema<Item>(itemSchema: z.ZodType<Item>) {
  return z
    .array(z.unknown())
    .transform((elements) => elements.flatMap((element) => itemSchema.safeParse(element).data ?? []));
}
