const { createRunOncePlugin } = require('expo/config-plugins');

/**
 * Expo applies the plugin of expo-dev-client wherever the package resolves, and npm hoists it from dev/. Running first
 * under its name keeps its URL scheme and local network keys out of a release.
 */
module.exports = createRunOncePlugin((config) => config, 'expo-dev-client');
