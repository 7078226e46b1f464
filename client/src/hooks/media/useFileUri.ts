import { useEffect, useState } from 'react';
import type { FileDirectory } from '../../services/media/FileSystem';

/** Returns the URI of a stored file: undefined while it is looked up, null when it is absent or `fileName` is null. */
export function useFileUri(directory: FileDirectory, fileName: string | null): string | null | undefined {
  const [result, setResult] = useState<{ fileName: string; uri: string | null }>();

  useEffect(() => {
    if (fileName !== null) void directory.getUri(fileName).then((uri) => setResult({ fileName, uri }));
  }, [directory, fileName]);

  if (fileName === null) return null;
  return result?.fileName === fileName ? result.uri : undefined;
}
