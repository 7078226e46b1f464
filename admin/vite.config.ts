import react from '@vitejs/plugin-react';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { tailwindConfig } from './tailwindConfig';

export default defineConfig({
  // Relative, because a function's URL can have the function's name as a path prefix.
  base: './',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(tailwindConfig)] } },
  // The Content-Security-Policy allows no data: URL.
  build: { assetsInlineLimit: 0 },
});
