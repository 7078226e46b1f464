import * as z from 'zod';

/** The version of every stored Firestore document, written to its `formatVersion` field. */
export const DATA_FORMAT_VERSION = 1;

export const idSchema = z.uuid();

/** Milliseconds since the Unix epoch: the same value in Firestore, JSON and device storage. */
export const timestampSchema = z.number().int();

export const countSchema = z.number().int().nonnegative();

export const emptySchema = z.object({});

export type EmptyObject = z.infer<typeof emptySchema>;

/** The largest limit that a client's Firestore query may have. */
export const MAX_QUERY_LIMIT = 200;
