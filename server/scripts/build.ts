import { buildSync } from 'esbuild';
import { cpSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBundleOptions, functionsManifest } from './bundleOptions';

const outputDirectory = path.resolve(__dirname, '../dist');

rmSync(outputDirectory, { recursive: true, force: true });
buildSync(createBundleOptions(path.resolve(__dirname, '../src/index.ts'), outputDirectory));
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(functionsManifest, null, 2));
// `npm install` in the output directory keeps the locked versions, and drops the packages that it does not need.
cpSync(path.resolve(__dirname, '../../package-lock.json'), path.join(outputDirectory, 'package-lock.json'));
cpSync(path.resolve(__dirname, '../../admin/dist'), path.join(outputDirectory, 'web'), { recursive: true });

// The Firebase CLI reads .env and .env.<project id> from the directory that it deploys.
for (const fileName of readdirSync(path.dirname(outputDirectory))) {
  if (fileName.startsWith('.env') && fileName !== '.env.example') {
    cpSync(path.resolve(outputDirectory, '..', fileName), path.join(outputDirectory, fileName));
  }
}
