const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's default rem is 14 on phones. At 16, one spacing unit is 4 points on every platform.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
