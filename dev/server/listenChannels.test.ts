import { findMissingIndexes, LISTEN_PATH } from './listenChannels';

it("names the missing index of a query in a channel's first request", () => {
  const structuredQuery = {
    from: [{ collectionId: 'blocks' }],
    where: { fieldFilter: { field: { fieldPath: 'blockerId' }, op: 'EQUAL' } },
    orderBy: [{ field: { fieldPath: 'unindexedField' }, direction: 'DESCENDING' }],
  };
  const message = JSON.stringify({ database: 'demo', addTarget: { targetId: 2, query: { structuredQuery } } });
  const requestBody = new URLSearchParams({ count: '1', ofs: '0', req0___data__: message }).toString();

  const indexes = findMissingIndexes([{ url: `${LISTEN_PATH}?VER=8`, requestBody, responseBody: '[[0,["c","id"]]]' }]);

  expect(indexes).toEqual(['blocks (COLLECTION): blockerId ASCENDING, unindexedField DESCENDING']);
});
