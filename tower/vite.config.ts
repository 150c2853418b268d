import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  root: import.meta.dirname,
  base: '/tower/',
  plugins: [react(), compression({ include: /\.(js|css)$/ })],
  // The server replaces this in each answer, so that its content policy can refuse other inline styles.
  html: { cspNonce: '__CSP_NONCE__' },
  build: { chunkSizeWarningLimit: 2000 },
});
