import { callApi } from '../../core/callApi';
import { logError } from '../../core/logError';
import { getTimeZone } from '../../core/timeZone';
import { getServices } from '../services';

/** A declined prompt and a store that is unavailable both reject, and count as no signal. */
async function readStoreMaximumAge(): Promise<number | undefined> {
  try {
    return (await getServices().ageSignal.requestMaximumAge()) ?? undefined;
  } catch (error) {
    logError('The store reported no age range.', error);
    return undefined;
  }
}

export async function submitBirthDate(birthDate: string): Promise<void> {
  await callApi('submitBirthDate', {
    birthDate,
    timeZone: getTimeZone(),
    storeMaximumAge: await readStoreMaximumAge(),
  });
}
