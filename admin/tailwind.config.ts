import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin.js';
import { SHADOWS } from '../common/src/theme/colors';
import { getTailwindBaseStyles, getTailwindColors, TAILWIND_BORDER_RADII } from '../common/src/theme/tailwindTheme';

export default {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  theme: {
    colors: getTailwindColors(),
    fontFamily: { sans: ['Montserrat', 'system-ui', 'sans-serif'], serif: ['"Young Serif"', 'Georgia', 'serif'] },
    extend: { borderRadius: TAILWIND_BORDER_RADII, boxShadow: SHADOWS },
  },
  plugins: [plugin(({ addBase }) => addBase(getTailwindBaseStyles()))],
} satisfies Config;
