const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins');

const THEME_ITEMS = {
  // From Android 15, a TextView breaks lines by ink bounds while React Native measures by advance widths, which can
  // hide the last word of a label (react-native#53286).
  'android:useBoundsForWidth': 'false',
  // Tints the date and time dialogs and the text selection handles.
  colorAccent: '@color/colorPrimary',
};

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = function withAndroidTheme(config) {
  return withAndroidStyles(config, (modConfig) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    for (const [name, value] of Object.entries(THEME_ITEMS)) {
      modConfig.modResults = assignStylesValue(modConfig.modResults, {
        add: true,
        parent: getAppThemeGroup(),
        name,
        value,
      });
    }
    return modConfig;
  });
};
