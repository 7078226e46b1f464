/** Calls `fetchChunk` for each `chunkSize` keys, and concatenates the results. */
export async function fetchInChunks<Result>(
  keys: string[],
  chunkSize: number,
  fetchChunk: (keys: string[]) => Promise<Result[]>,
): Promise<Result[]> {
  const chunks = Array.from({ length: Math.ceil(keys.length / chunkSize) }, (_, index) =>
    keys.slice(index * chunkSize, (index + 1) * chunkSize),
  );
  return (await Promise.all(chunks.map(fetchChunk))).flat();
}
