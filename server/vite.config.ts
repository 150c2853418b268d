import { readdirSync } from 'node:fs';
import { defineConfig } from 'vite';

const root = import.meta.dirname;

// A task's process imports the task's file alone, without the rest of the server.
const entries = readdirSync(`${root}/src`, { recursive: true, encoding: 'utf8' }).filter(
  name => /\.(cli|worker|task)\.ts$/.test(name) && !name.includes('__tests__'),
);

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
