const path = require('node:path');
const clientConfig = require('../client/tailwind.config');

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

module.exports = {
  ...clientConfig,
  content: [...clientConfig.content, path.join(__dirname, 'client/**/*.tsx')],
  // In `media` mode, NativeWind's web runtime throws when Metro injects the styles. The colours follow the system
  // in either mode, because they come from a media query.
  darkMode: isWeb ? 'class' : 'media',
};
