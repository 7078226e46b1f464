import react from '@vitejs/plugin-react';
import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  // Relative, because a function's URL can have the function's name as a path prefix.
  base: './',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(path.join(import.meta.dirname, 'tailwind.config.ts'))] } },
  // The Content-Security-Policy allows no data: URL.
  build: { assetsInlineLimit: 0 },
});
