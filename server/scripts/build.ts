import { buildSync } from 'esbuild';
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBundleOptions, functionsManifest } from './bundleOptions';

const outputDirectory = path.resolve(__dirname, '../dist');

rmSync(outputDirectory, { recursive: true, force: true });
buildSync(createBundleOptions(path.resolve(__dirname, '../src/index.ts'), outputDirectory));
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(functionsManifest, null, 2));
cpSync(path.resolve(__dirname, '../../admin/dist'), path.join(outputDirectory, 'web'), { recursive: true });
