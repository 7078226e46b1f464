import { Query } from 'firebase-admin/firestore';
import indexConfig from '../../firestore.indexes.json';

// The emulator runs any query, while Firestore rejects one without its index. This module applies Firestore's rule.

interface FieldReference {
  field: { fieldPath: string };
}

interface Filter {
  compositeFilter?: { filters: Filter[] };
  fieldFilter?: FieldReference & { op: string; value?: { arrayValue?: { values: unknown[] } } };
  unaryFilter?: FieldReference & { op: string };
}

export interface StructuredQuery {
  from: [{ collectionId?: string; allDescendants?: boolean }];
  where?: Filter;
  orderBy?: (FieldReference & { direction: string })[];
}

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface IndexConfig {
  indexes: { collectionGroup: string; queryScope: string; fields: IndexField[] }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope?: string; order?: string; arrayConfig?: string }[];
  }[];
}

const MAX_COMPONENT_COUNT = 100;
const EQUALITY_OPERATORS = ['EQUAL', 'IN', 'IS_NULL', 'ARRAY_CONTAINS', 'ARRAY_CONTAINS_ANY'];

function flattenFilter(filter: Filter | undefined): NonNullable<Filter['fieldFilter']>[] {
  if (filter?.compositeFilter) return filter.compositeFilter.filters.flatMap(flattenFilter);
  const leafFilter = filter?.fieldFilter ?? filter?.unaryFilter;
  return leafFilter && leafFilter.field.fieldPath !== '__name__' ? [leafFilter] : [];
}

function describeField({ fieldPath, order, arrayConfig }: IndexField): string {
  return `${fieldPath} ${order ?? arrayConfig}`;
}

function getQueryFields(query: StructuredQuery): { equalityFields: string[]; sortFields: string[] } {
  const filters = flattenFilter(query.where);
  const orders = new Map((query.orderBy ?? []).map(({ field, direction }) => [field.fieldPath, direction]));
  orders.delete('__name__');
  for (const { field, op } of filters) {
    if (!EQUALITY_OPERATORS.includes(op) && !orders.has(field.fieldPath)) orders.set(field.fieldPath, 'ASCENDING');
  }
  return {
    equalityFields: filters
      .filter(({ field, op }) => EQUALITY_OPERATORS.includes(op) && !orders.has(field.fieldPath))
      .map(({ field, op }) => `${field.fieldPath} ${op.startsWith('ARRAY') ? 'CONTAINS' : 'ASCENDING'}`)
      .sort(),
    sortFields: [...orders].map(([fieldPath, order]) => describeField({ fieldPath, order })),
  };
}

/** Returns a description of the index that `query` needs and `config` lacks, or null. */
export function findMissingIndex(query: StructuredQuery, config: IndexConfig = indexConfig): string | null {
  const [{ collectionId, allDescendants }] = query.from;
  const queryScope = allDescendants ? 'COLLECTION_GROUP' : 'COLLECTION';
  const { equalityFields, sortFields } = getQueryFields(query);
  const fields = [...equalityFields, ...sortFields];

  function hasSingleFieldIndex(field: string): boolean {
    const override = config.fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collectionId && field.startsWith(`${fieldPath} `),
    );
    if (override === undefined) return queryScope === 'COLLECTION';
    return override.indexes.some(
      (index) =>
        (index.queryScope ?? 'COLLECTION') === queryScope && describeField({ ...override, ...index }) === field,
    );
  }

  const hasCompositeIndex = config.indexes.some((index) => {
    const indexFields = index.fields.filter(({ fieldPath }) => fieldPath !== '__name__').map(describeField);
    const comparableFields = [...indexFields.splice(0, equalityFields.length).sort(), ...indexFields];
    return (
      index.collectionGroup === collectionId && index.queryScope === queryScope && `${comparableFields}` === `${fields}`
    );
  });
  // Firestore merges single-field indexes for equality filters, but not once the query also sorts.
  const canUseSingleFieldIndexes = sortFields.length === 0 || fields.length === 1;

  if (hasCompositeIndex || (canUseSingleFieldIndexes && fields.every(hasSingleFieldIndex))) return null;
  return `${collectionId} (${queryScope}): ${fields.join(', ')}`;
}

/** Counts the filters of the disjunctive normal form, the sort orders with the implicit one, and a parent path. */
export function countComponents(query: StructuredQuery): number {
  const filters = flattenFilter(query.where);
  const disjunctionCount = filters.reduce((count, { value }) => count * (value?.arrayValue?.values.length ?? 1), 1);
  return disjunctionCount * filters.length + getQueryFields(query).sortFields.length + 2;
}

/**
 * Adds the missing index of every query that the Admin SDK sends from now on to the returned set. A query past
 * Firestore's limit on components throws.
 */
export function recordMissingIndexes(): Set<string> {
  const missingIndexes = new Set<string>();
  const prototype = Query.prototype as unknown as { toStructuredQuery: () => StructuredQuery };
  const { toStructuredQuery } = prototype;
  prototype.toStructuredQuery = function checkAndConvertQuery() {
    const query = toStructuredQuery.call(this);
    const componentCount = countComponents(query);
    if (componentCount > MAX_COMPONENT_COUNT) {
      throw new Error(`The query has componentCount=${componentCount}; at most ${MAX_COMPONENT_COUNT}.`);
    }
    const missingIndex = findMissingIndex(query);
    if (missingIndex !== null) missingIndexes.add(missingIndex);
    return query;
  };
  return missingIndexes;
}
