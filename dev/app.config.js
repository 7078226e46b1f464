const { require: requireTypeScript } = require('tsx/cjs/api');

const { baseConfig } = requireTypeScript('../client/app.config.ts', __filename);

// An id of its own lets the development build be installed beside a release.
const appId = `${baseConfig.android.package}.dev`;

module.exports = {
  ...baseConfig,
  name: 'Nearlight Dev',
  slug: 'nearlight-dev',
  scheme: 'nearlight-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...baseConfig.ios, bundleIdentifier: appId },
  android: { ...baseConfig.android, package: appId },
};
