/**
 * Replaces a server module with the instance that Node loads outside the sandbox. firebase-admin cannot run under
 * React Native's export conditions and globals, and this way it loads once per worker.
 */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = requireOutsideSandbox(${JSON.stringify(filePath)});` }),
};
