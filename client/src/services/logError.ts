/** Records a failure that the user cannot act on. `context` must not contain users' text or locations. */
export function logError(context: string, error: unknown): void {
  console.warn(context, error instanceof Error ? `${error.name}: ${error.message}` : error);
}
