import type { BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';

/** Every function loads these. Inlining drops their unused exports and saves a file lookup per module at cold start. */
const INLINED_PACKAGES = [
  '@nearlight/common',
  '@date-fns/tz',
  'date-fns',
  'glin-profanity',
  'ipaddr.js',
  'jose',
  'uuid',
  'zod',
];

/** The packages that the bundle loads from node_modules, with their versions. */
export const externalDependencies = Object.fromEntries(
  Object.entries(dependencies).filter(([name]) => !INLINED_PACKAGES.includes(name)),
);

export function createBundleOptions(entryPath: string, outputDirectory: string): BuildOptions {
  return {
    entryPoints: { index: entryPath },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'cjs',
    mainFields: ['module', 'main'],
    external: Object.keys(externalDependencies),
    sourcemap: true,
    logLevel: 'warning',
  };
}

export const functionsManifest = { private: true, main: 'index.js', dependencies: externalDependencies };
