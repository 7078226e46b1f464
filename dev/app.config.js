const { require: requireTypeScript } = require('tsx/cjs/api');

const { default: clientConfig } = requireTypeScript('../client/app.config.ts', __filename);

module.exports = { ...clientConfig, platforms: ['ios', 'android', 'web'] };
