import { SPLIT_UNLOCK_PICK_COUNT } from '@nearlight/common';
import { getSplitPickReference } from '@nearlight/server/src/split/collections';
import { getSplitStates } from '@nearlight/server/src/split/splitState';
import { database } from '@nearlight/server/test/database';
import { getDemoUser, type DemoCity } from './demoCity';
import type { TestUsers } from './testLogins';

/** Gives each test user one unlocked member, and one in the first pair who needs a single pick more. */
export async function seedSplitPicks(city: DemoCity, testUsers: TestUsers): Promise<void> {
  const unlockedId = getDemoUser(city, 'Noor').user.id;
  const returningId = getDemoUser(city, 'Amara').user.id;
  const batch = database.batch();

  for (const { id: pickerId } of Object.values(testUsers)) {
    const addPicks = (pickedId: string, count: number) =>
      batch.set(getSplitPickReference(database, pickerId, pickedId), {
        pickerId,
        pickedId,
        count,
        pickedAt: Date.now(),
      });
    addPicks(unlockedId, SPLIT_UNLOCK_PICK_COUNT);
    addPicks(returningId, SPLIT_UNLOCK_PICK_COUNT - 1);
    batch.set(getSplitStates(database).doc(pickerId), {
      servedPairs: [],
      returningIds: [returningId],
      userIds: [pickerId, returningId],
    });
  }
  await batch.commit();
}
