const { transformSync, version } = require('esbuild');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const LOADERS_BY_EXTENSION = { '.ts': 'ts', '.tsx': 'tsx', '.js': 'jsx', '.mjs': 'js' };
const TRANSFORMER_SOURCE = readFileSync(__filename, 'utf8');

/** Strips types and converts to CommonJS, much faster than Babel. It does not hoist `jest.mock` calls. */
module.exports = {
  getCacheKey: (source, sourcefile) =>
    createHash('sha1').update([version, TRANSFORMER_SOURCE, sourcefile, source].join('\0')).digest('hex'),
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: LOADERS_BY_EXTENSION[path.extname(sourcefile)],
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      // Each test file would parse a library's map again, for stack traces that nobody reads.
      sourcemap: !sourcefile.includes('/node_modules/'),
      supported: { 'dynamic-import': false },
    }),
};
