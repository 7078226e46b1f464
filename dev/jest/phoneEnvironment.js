const { register } = require('tsx/cjs/api');
const XMLHttpRequest = require('xhr2');
const NodeEnvironment = require('./nodeEnvironment');

// The namespace is part of the key in tsx's compile cache. Its `require` would take a new one in each process.
const { require: requireTypeScript } = register({ namespace: 'outsideSandbox' });

/** jest-expo has no network. This environment hands the sandbox Node's, and a way to load server modules. */
module.exports = class PhoneEnvironment extends NodeEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(...constructorArguments) {
    super(...constructorArguments);
    this.global.nodeNetwork = { fetch, Headers, Request, Response, XMLHttpRequest };
    this.global.requireOutsideSandbox = (filePath) => requireTypeScript(filePath, __filename);
  }
};
