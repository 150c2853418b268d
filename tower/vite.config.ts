import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  root: import.meta.dirname,
  base: '/tower/',
  plugins: [react(), compression({ include: /\.(js|css)$/ })],
  // The server replaces this in each answer, so that its content policy can refuse other inline styles.
  html: { cspNonce: '__CSP_NONCE__' },
  build: {
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {
      output: {
        // What pages share comes as one file, since a page would otherwise ask for dozens.
        codeSplitting: {
          groups: [
            { name: 'frame', tags: ['$initial'], priority: 1 },
            { name: 'pages', minShareCount: 2 },
          ],
        },
      },
    },
  },
});
