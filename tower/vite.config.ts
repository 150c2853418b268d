import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  base: '/tower/',
  plugins: [react()],
  build: { chunkSizeWarningLimit: 2000 },
});
