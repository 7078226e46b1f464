import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';
import * as z from 'zod';

const preconditionErrorSchema = z.object({ code: z.literal([GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND]) });

/** Commits `batch`, and returns false if one of its preconditions failed because another request wrote first. */
export async function commitUnlessChanged(batch: WriteBatch): Promise<boolean> {
  try {
    await batch.commit();
    return true;
  } catch (error) {
    if (preconditionErrorSchema.safeParse(error).success) return false;
    throw error;
  }
}
