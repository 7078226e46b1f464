import { countComponents, findMissingIndex } from './indexes';

const NO_INDEXES = { indexes: [], fieldOverrides: [] };

function createQuery({ equalityFields = [], descendingField, allDescendants = false }) {
  const filters = equalityFields.map((fieldPath) => ({ fieldFilter: { field: { fieldPath }, op: 'EQUAL' } }));
  return {
    from: [{ collectionId: 'sparks', allDescendants }],
    where: { compositeFilter: { filters } },
    orderBy: descendingField && [{ field: { fieldPath: descendingField }, direction: 'DESCENDING' }],
  };
}

it('needs no index for equality filters alone', () => {
  expect(findMissingIndex(createQuery({ equalityFields: ['fromId', 'toId'] }), NO_INDEXES)).toBeNull();
});

it('needs a composite index for a filter with a sort', () => {
  expect(findMissingIndex(createQuery({ equalityFields: ['toId'], descendingField: 'createdAt' }), NO_INDEXES)).toBe(
    'sparks (COLLECTION): toId ASCENDING, createdAt DESCENDING',
  );
});

it('needs an index for a collection group filter', () => {
  expect(findMissingIndex(createQuery({ equalityFields: ['toId'], allDescendants: true }), NO_INDEXES)).toBe(
    'sparks (COLLECTION_GROUP): toId ASCENDING',
  );
});

it('counts every filter once for each value of an "in" filter', () => {
  const query = createQuery({ equalityFields: ['state'], descendingField: 'createdAt' });
  const value = { arrayValue: { values: Array(30).fill({ stringValue: 'id' }) } };
  query.where.compositeFilter.filters.push({ fieldFilter: { field: { fieldPath: 'toId' }, op: 'IN', value } });

  expect(countComponents(query)).toBe(63);
});
