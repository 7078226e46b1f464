import * as z from 'zod';
import { countSchema, timestampSchema } from '../api/primitives';

// One or two collection/document pairs. Firestore reserves segments that start with two underscores.
const DOCUMENT_PATH_PATTERN = /^(?!.*(?:^|\/)__)[\w-]+\/[\w-]+(?:\/[\w-]+\/[\w-]+)?$/;

export const exportCursorSchema = z.object({
  sectionIndex: countSchema,
  /** The last document of the previous page. */
  documentPath: z.string().max(500).regex(DOCUMENT_PATH_PATTERN),
  createdAt: timestampSchema.nullable().default(null),
});

export type ExportCursor = z.infer<typeof exportCursorSchema>;

/** Records by section name. A section can continue on the next page. */
export const exportSectionsSchema = z.record(z.string(), z.array(z.record(z.string(), z.unknown())));

export type ExportSections = z.infer<typeof exportSectionsSchema>;
