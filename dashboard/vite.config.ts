import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';

// The API listens on PORT_BASE, and the dashboard two ports above it.
const portBase = Number(process.env.PORT_BASE ?? 8080);

export default defineConfig({
  base: '/dashboard/',
  cacheDir: '../.cache/vite',
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('../src', import.meta.url)) } },
  // The content security policy does not allow inlined fonts.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 800 },
  server: {
    port: portBase + 2,
    strictPort: true,
    // As in production, the API shares the dashboard's origin.
    proxy: { '^/(?!dashboard|$)': { target: `http://localhost:${portBase}`, ws: true } },
  },
});
