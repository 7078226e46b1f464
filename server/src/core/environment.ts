import * as z from 'zod';

/** Validates process.env against `schema`. The error names each missing or invalid variable, and no value. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env);
  if (result.success) return result.data;
  throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
}
