import { DATA_FORMAT_VERSION } from '@nearlight/common';
import * as z from 'zod';
import { database } from '../../test/database';
import { openCollection } from './collections';

it('stamps a stored document with the format version', async () => {
  await openCollection(database, 'examples', z.object({ count: z.number() }))
    .doc('example')
    .set({ count: 1 });

  expect((await database.doc('examples/example').get()).data()).toEqual({
    count: 1,
    formatVersion: DATA_FORMAT_VERSION,
  });
});
