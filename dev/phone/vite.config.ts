import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { mapFolder } from './views/map-folder.plugin';

// The libraries ship their own browser builds under these endings. Haulnote has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: '../../.cache/vite-phone',
    plugins: [react(), mapFolder()],
    define,
    resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions }, moduleTypes, transform: { define } },
    },
    build: { chunkSizeWarningLimit: 4000, rolldownOptions: { moduleTypes } },
  };
});
