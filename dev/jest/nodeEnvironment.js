const { TestEnvironment } = require('jest-environment-node');

// React records a stack for each element, and Firestore for each request. Jest's limit of 100 frames makes both slow.
const STACK_TRACE_LIMIT = 10;

module.exports = class NodeEnvironment extends TestEnvironment {
  constructor(...constructorArguments) {
    super(...constructorArguments);
    this.global.Error.stackTraceLimit = STACK_TRACE_LIMIT;
  }
};
