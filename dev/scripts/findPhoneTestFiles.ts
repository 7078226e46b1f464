import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './processes';

function listFiles(directory: string, recursive = true): string[] {
  const absolutePath = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absolutePath, { recursive, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => path.join(parentPath, name));
}

/** Returns the phone test files that have `pattern` in their source, or in a module of client/test that they import. */
export function findPhoneTestFiles(pattern: RegExp): string[] {
  const readSource = (filePath: string) => readFileSync(filePath, 'utf8');
  const sharedTestImports = listFiles('client/test', false)
    .filter((filePath) => pattern.test(readSource(filePath)))
    .map((filePath) => `/test/${path.parse(filePath).name}'`);

  return [...listFiles('client', false), ...listFiles('client/src'), ...listFiles('dev/client')]
    .filter((filePath) => /\.test\.tsx?$/.test(filePath))
    .filter((filePath) => {
      const source = readSource(filePath);
      return pattern.test(source) || sharedTestImports.some((specifier) => source.includes(specifier));
    });
}
