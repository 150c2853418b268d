import { readdirSync } from 'node:fs';
import { defineConfig } from 'vite';

const root = import.meta.dirname;

const entries = readdirSync(`${root}/src`).filter(name => /\.(cli|worker)\.ts$/.test(name));

export default defineConfig({
  root,
  ssr: { noExternal: [/^@haulnote\//] },
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: entries.map(name => `${root}/src/${name}`),
      // Flat, so that paths.ts finds the same folders from dist/ as from src/.
      output: { chunkFileNames: '[name]-[hash].js' },
    },
  },
});
