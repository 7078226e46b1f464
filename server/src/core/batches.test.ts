import { database } from '../../test/database';
import { deleteInBatches, processEachDocument } from './batches';

const DOCUMENT_COUNT = 45;
const items = database.collection('items');

beforeEach(() => Promise.all(Array.from({ length: DOCUMENT_COUNT }, (_, index) => items.add({ index }))));

it('deleteInBatches deletes the results of the query, and returns their count', async () => {
  expect(await deleteInBatches(items.where('index', '>=', 1))).toBe(DOCUMENT_COUNT - 1);

  expect((await items.get()).docs.map((snapshot) => snapshot.get('index'))).toEqual([0]);
});

describe('processEachDocument', () => {
  it('visits each result once, even when it stays in the results', async () => {
    const indexes = [];

    await processEachDocument(items.where('index', '>=', 0), async (snapshot) => indexes.push(snapshot.get('index')));

    expect(indexes).toEqual([...Array(DOCUMENT_COUNT).keys()]);
  });

  it('processes the documents after a failing one, and then throws its error', async () => {
    const result = processEachDocument(items.where('index', '>=', 0), async (snapshot) => {
      if (snapshot.get('index') === 0) throw new Error('Invalid document.');
      await snapshot.ref.delete();
    });

    await expect(result).rejects.toThrow('Invalid document.');
    expect((await items.get()).size).toBe(1);
  });
});
