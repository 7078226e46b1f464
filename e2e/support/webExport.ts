import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORIES = ['client/assets', 'client/modules', 'client/src', 'common/src', 'dev/client'];
const CONFIG_DIRECTORIES = ['client', 'dev'];

export const WEB_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist/web');

function listFiles(directory: string, recursive: boolean): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile() && !/\.(test\.tsx?|tsbuildinfo)$/.test(entry.name))
    .map(({ parentPath, name }) => path.join(parentPath, name));
}

function hashSources(): string {
  const filePaths = [
    path.join(ROOT_DIRECTORY, 'package-lock.json'),
    ...SOURCE_DIRECTORIES.flatMap((directory) => listFiles(directory, true)),
    ...CONFIG_DIRECTORIES.flatMap((directory) => listFiles(directory, false)),
  ];
  const hash = createHash('sha1');
  for (const filePath of filePaths.sort()) hash.update(filePath).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** Exports the dev entry for the browser, unless the last export has the same sources. */
export function updateWebExport(): void {
  const hashPath = path.join(WEB_EXPORT_DIRECTORY, 'sources.sha1');
  const sourceHash = hashSources();
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === sourceHash) return;

  execFileSync('npx', ['expo', 'export', '--platform=web', '--no-minify', `--output-dir=${WEB_EXPORT_DIRECTORY}`], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  writeFileSync(hashPath, sourceHash);
}
