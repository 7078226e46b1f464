const { withDangerousMod } = require('expo/config-plugins');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { require: requireTypeScript } = require('tsx/cjs/api');

/** Validates the settings as the app does at launch, and returns the Firebase project id. */
function checkSettings() {
  const { readConfig } = requireTypeScript('../src/core/config.ts', __filename);
  return readConfig().firebase.projectId;
}

/** Without the file of the right project, the app builds and runs, but receives no push on Android. */
function checkGoogleServicesFile(filePath, expectedProjectId) {
  if (!existsSync(filePath)) {
    throw new Error(`${filePath} is missing. Download it from the Android app's settings in the Firebase console.`);
  }
  const projectId = JSON.parse(readFileSync(filePath, 'utf8')).project_info?.project_id;
  if (projectId !== expectedProjectId) {
    throw new Error(`${filePath} has project_id=${projectId}; expected ${expectedProjectId}.`);
  }
}

/**
 * Fails `expo prebuild` on an incomplete release configuration. `expo export` runs no mods, so it needs no settings.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withReleaseCheck(config) {
  function checkIos(modConfig) {
    checkSettings();
    return modConfig;
  }

  function checkAndroid(modConfig) {
    const filePath = path.resolve(modConfig.modRequest.projectRoot, 'google-services.json');
    checkGoogleServicesFile(filePath, checkSettings());
    return modConfig;
  }

  return withDangerousMod(withDangerousMod(config, ['ios', checkIos]), ['android', checkAndroid]);
};
