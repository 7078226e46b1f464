const path = require('node:path');
const {
  getTailwindBaseStyles,
  getTailwindColors,
  TAILWIND_BORDER_RADII,
} = require('../common/src/theme/tailwindTheme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: getTailwindColors(),
    extend: {
      borderRadius: TAILWIND_BORDER_RADII,
      // Phones select a weight by font file, so `font-bold` names a family.
      fontFamily: {
        medium: 'Montserrat_500Medium',
        semibold: 'Montserrat_600SemiBold',
        bold: 'Montserrat_700Bold',
        serif: 'YoungSerif_400Regular',
      },
    },
  },
  corePlugins: { fontWeight: false },
  plugins: [({ addBase }) => addBase(getTailwindBaseStyles())],
};
