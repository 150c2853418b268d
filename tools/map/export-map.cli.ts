import { copyFileSync, existsSync, mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { build } from 'vite';
import { runCommand, SetupError } from '../../server/src/core/setup-error';
import { BUNDLED_PACK, MANIFEST_FILE } from '../../server/src/modules/map/tile-pack';
import { openPack } from './pack';

const PAGE = join(import.meta.dirname, 'page');

/** The oldest WebViews that the app can meet. */
const BROWSERS = ['chrome90', 'ios15'];

// Writes FOLDER/map, which the phone builds bundle: the tiles, their manifest and the Leaflet page.
await runCommand(async () => {
  const [parent] = process.argv.slice(2);
  if (!parent) throw new SetupError('Usage: node --import tsx tools/map/export-map.cli.ts FOLDER');
  const folder = resolve(parent, 'map');
  if (existsSync(folder) && readdirSync(folder).length && !existsSync(join(folder, 'tiles'))) {
    throw new SetupError(`${folder} holds files that this command did not write.`);
  }
  const { manifest, tiles } = await openPack(BUNDLED_PACK);

  rmSync(folder, { recursive: true, force: true });
  for (const [path, png] of tiles) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), png);
  }
  writeFileSync(join(folder, MANIFEST_FILE), JSON.stringify(manifest));
  copyFileSync(join(PAGE, 'index.html'), join(folder, 'index.html'));
  await build({
    configFile: false,
    root: PAGE,
    logLevel: 'error',
    define: { MAP_AREAS: JSON.stringify(manifest.areas) },
    build: {
      outDir: folder,
      emptyOutDir: false,
      target: BROWSERS,
      // A classic script, since a page opened from a file may not load modules.
      lib: {
        entry: 'page.ts',
        formats: ['iife'],
        name: 'page',
        fileName: () => 'page.js',
        cssFileName: 'page',
      },
    },
  });
});
