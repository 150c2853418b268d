import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const ROOT = resolve(import.meta.dirname, '../..');

/** Serves the map folder, written by the same command that Gradle and Xcode run. */
const mapFolder = (): Plugin => ({
  name: 'map-folder',
  config: async (_, { isPreview, mode }) => {
    // Apart, so that tests can build while the dev server runs.
    const assets = resolve(ROOT, '.cache/phone-assets', mode);
    const command = ['--import', 'tsx', 'tools/map/export-map.cli.ts', assets];
    if (!isPreview) await promisify(execFile)(process.execPath, command, { cwd: ROOT });
    return { publicDir: assets, server: { watch: { ignored: [`${assets}/**`] } } };
  },
});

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
