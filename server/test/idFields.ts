import { endpoints, type EndpointName } from '@nearlight/common';
import * as z from 'zod';

/** Property names, and 0 for the first element of an array. */
export type FieldPath = (string | 0)[];

type JsonSchema = z.core.JSONSchema._JSONSchema;

const ID_FIELD_NAME = /(Ids?|[kK]eys?)$/;

export function getFieldName(path: FieldPath): string {
  return path.findLast((segment) => segment !== 0) ?? '';
}

function findIdPaths(schema: JsonSchema, path: FieldPath): FieldPath[] {
  if (typeof schema === 'boolean') return [];
  if (schema.type === 'string') return schema.format === 'uuid' || ID_FIELD_NAME.test(getFieldName(path)) ? [path] : [];
  const { properties = {}, items = [], anyOf = [], oneOf = [], allOf = [] } = schema;
  return [
    ...Object.entries(properties).flatMap(([name, property]) => findIdPaths(property, [...path, name])),
    ...[items].flat().flatMap((item) => findIdPaths(item, [...path, 0])),
    ...[...anyOf, ...oneOf, ...allOf].flatMap((variant) => findIdPaths(variant, path)),
  ];
}

/** Returns each request field of `name` that is a uuid, or a string whose name ends in "Id" or "Key". */
export function listIdPaths(name: EndpointName): FieldPath[] {
  const schema = z.toJSONSchema(endpoints[name].request, { io: 'input', unrepresentable: 'any' });
  return [...new Map(findIdPaths(schema, []).map((path) => [path.join('.'), path])).values()];
}

/** Returns a copy of `value` with `id` at `path`. */
export function replaceField(value: unknown, [segment, ...rest]: FieldPath, id: string): unknown {
  if (segment === undefined) return id;
  const field = replaceField(Reflect.get(Object(value), segment), rest, id);
  return Object.assign(segment === 0 ? [] : {}, value, { [segment]: field });
}
