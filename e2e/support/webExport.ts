import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_PATHSPECS = [
  'client',
  'common',
  'dev',
  'package-lock.json',
  ':!*.test.*',
  ':!client/test',
  ':!dev/admin',
  ':!dev/server',
];

export const WEB_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist/web');

function hashSources(): string {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard', ...SOURCE_PATHSPECS];
  const fileNames = execFileSync('git', gitArguments, { cwd: ROOT_DIRECTORY, encoding: 'utf8' }).split('\0');
  const filePaths = fileNames.filter(Boolean).map((fileName) => path.join(ROOT_DIRECTORY, fileName));
  const hash = createHash('sha1');
  for (const filePath of filePaths.filter(existsSync).sort()) hash.update(filePath).update(readFileSync(filePath));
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
