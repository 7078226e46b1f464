import { SPLIT_UNLOCK_PICK_COUNT, type User } from '@nearlight/common';
import { getSplitPickReference } from '../src/split/collections';
import { database } from './database';
import { createNamedUser } from './users';

/** Creates users "Member 1" to "Member `count`", whom `picker` has unlocked in that order, starting now. */
export async function seedSplitUnlocks(picker: Pick<User, 'id'>, count: number): Promise<void> {
  const now = Date.now();
  async function seedUnlock(ordinal: number) {
    const { id: pickedId } = await createNamedUser(`Member ${ordinal}`);
    const pick = { pickerId: picker.id, pickedId, count: SPLIT_UNLOCK_PICK_COUNT, pickedAt: now + ordinal };
    await getSplitPickReference(database, picker.id, pickedId).set(pick);
  }
  await Promise.all(Array.from({ length: count }, (_, index) => seedUnlock(index + 1)));
}
