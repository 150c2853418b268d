import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import type { Plugin } from 'vite';

const ROOT = resolve(import.meta.dirname, '../../..');
const ASSETS = resolve(ROOT, '.cache/phone-assets');

/** Serves the map folder, written by the same command that Gradle and Xcode run. */
export const mapFolder = (): Plugin => ({
  name: 'map-folder',
  config: async (_, { isPreview }) => {
    const command = ['--import', 'tsx', 'tools/map/export-map.cli.ts', ASSETS];
    if (!isPreview) await promisify(execFile)(process.execPath, command, { cwd: ROOT });
    return { publicDir: ASSETS, server: { watch: { ignored: [`${ASSETS}/**`] } } };
  },
});
