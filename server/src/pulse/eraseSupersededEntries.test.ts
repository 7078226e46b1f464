import { callFunction } from '../../test/context';
import { createNearbySubscriber } from '../../test/notifications';
import { HOME_CELL } from '../../test/presence';
import { findCollectionsContaining } from '../../test/scanDatabase';

it('switching Dating off erases every copy of datingGenders', async () => {
  const user = await createNearbySubscriber({ profile: { intentions: ['dating'], datingGenders: ['nonBinary'] } });
  await callFunction('refreshPulse', user, { cell: HOME_CELL });

  await callFunction('saveProfile', user, { intentions: ['friendship'] });

  expect(await findCollectionsContaining(['nonBinary'])).toEqual([]);
});
