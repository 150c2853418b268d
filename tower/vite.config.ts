import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/tower/',
  plugins: [react()],
  // The server replaces this in each answer, so that its content policy can refuse other inline styles.
  html: { cspNonce: '__CSP_NONCE__' },
  build: { chunkSizeWarningLimit: 2000 },
});
