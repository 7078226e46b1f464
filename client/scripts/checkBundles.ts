import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import * as z from 'zod';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');
const MAX_BUNDLE_MEGABYTES = 7;
const FIRST_PARTY_SOURCE_PATTERN =
  /^\/?(client\/(index\.ts|global\.css|package\.json|src\/|modules\/|assets\/)|common\/src\/)/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Fails if the platform's bundle holds a module of this repository that is not production source. */
function checkBundle(platform: string): void {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`directory=${directory} has no Hermes bundle.`);
  const bundlePath = path.join(directory, bundleName);

  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  const unexpectedSources = sources.filter(
    (source) =>
      source.startsWith('/') && !source.includes('/node_modules/') && !FIRST_PARTY_SOURCE_PATTERN.test(source),
  );
  if (unexpectedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains non-production modules: ${unexpectedSources.join(', ')}`);
  }
  const megabytes = statSync(bundlePath).size / 1e6;
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle is ${megabytes} MB; the limit is ${MAX_BUNDLE_MEGABYTES} MB.`);
  }
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode from ${sources.length} modules, none from dev/.`,
  );
}

['ios', 'android'].forEach(checkBundle);
