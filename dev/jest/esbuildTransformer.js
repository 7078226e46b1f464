const { transformSync, version } = require('esbuild');
const { createHash } = require('node:crypto');

/** Strips types and converts to CommonJS, much faster than Babel. It does not hoist `jest.mock` calls. */
module.exports = {
  getCacheKey: (source, sourcefile) =>
    createHash('sha1').update([version, sourcefile, source].join('\0')).digest('hex'),
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.tsx') ? 'tsx' : 'ts',
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      sourcemap: true,
      supported: { 'dynamic-import': false },
    }),
};
