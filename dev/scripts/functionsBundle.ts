import { createBundleOptions, functionsManifest } from '@nearlight/server/scripts/bundleOptions';
import { context } from 'esbuild';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json';
import { registerCleanup, ROOT_DIRECTORY } from './processes';

/** Bundles `entry`, a file in dev/server, into the directory that the Functions emulator loads and watches. */
export async function bundleFunctions(entry: string, watch: boolean): Promise<void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, firebaseConfig.functions.source);
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(functionsManifest));
  // Function discovery does not inherit the CLI's environment.
  await writeFile(path.join(outputDirectory, '.env.local'), 'METADATA_SERVER_DETECTION=none\n');

  const bundler = await context(createBundleOptions(path.join(ROOT_DIRECTORY, 'dev/server', entry), outputDirectory));
  registerCleanup(() => bundler.dispose());
  await bundler.rebuild();
  if (watch) await bundler.watch();
}
