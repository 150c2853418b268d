import { parseArgs } from 'node:util';
import { Bounds } from '@haulnote/contract/map/map.schema';
import * as v from 'valibot';
import { SetupError } from '../../server/src/core/setup-error';
import { BUNDLED_PACK } from '../../server/src/modules/map/tile-pack';

export const USAGE = `Usage:
  npm run map:build -- REGION.osm.pbf   Add a region, or redraw the one of the same name
  npm run map:build -- --remove NAME    Take a region out
  npm run map:build -- --base FOLDER    Start a new pack with the world and Brazil

Options:
  --name NAME          The region's name (default: the file's)
  --bounds=W,S,E,N     Draw only this part of the file
  --max-zoom 12..17    The closest level (default: 15, which names the streets)
  --centre=W,S,E,N     Draw this part one level closer
  --pack FILE          The pack to change (default: assets/map/tiles.zip)
  --estimate           Print the size, and change nothing`;

const BOX_HINT = 'must be west,south,east,north in degrees, such as -51.27,-30.11,-51.13,-29.99';

const BoundsText = v.message(
  v.pipe(
    v.string(),
    v.transform(text => text.split(',').map(edge => (edge.trim() ? Number(edge) : NaN))),
    Bounds,
    v.check(([west, south, east, north]) => west < east && south < north),
  ),
  BOX_HINT,
);

const Options = v.object({
  file: v.optional(v.string()),
  remove: v.optional(v.string()),
  base: v.optional(v.string()),
  name: v.optional(v.pipe(v.string(), v.trim(), v.nonEmpty('must not be empty'))),
  bounds: v.optional(BoundsText),
  centre: v.optional(BoundsText),
  'max-zoom': v.optional(
    v.pipe(v.string(), v.regex(/^1[2-7]$/, 'must be from 12 to 17'), v.transform(Number)),
    '15',
  ),
  pack: v.optional(v.string(), BUNDLED_PACK),
  estimate: v.optional(v.boolean()),
  help: v.optional(v.boolean()),
});
export type Options = v.InferOutput<typeof Options>;

const FLAGS = ['estimate', 'help'];

const split = (args: string[]): { values: Record<string, unknown>; positionals: string[] } => {
  const options = Object.fromEntries(
    Object.keys(Options.entries)
      .filter(name => name !== 'file')
      .map(name => [name, { type: FLAGS.includes(name) ? 'boolean' : 'string' } as const]),
  );
  try {
    return parseArgs({ args, options, allowPositionals: true });
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n\n${USAGE}`);
  }
};

export const readOptions = (args: string[]): Options => {
  const { values, positionals } = split(args);
  if ([...positionals, values.remove, values.base].filter(Boolean).length > 1) {
    throw new SetupError(`Give one file, --remove or --base at a time.\n\n${USAGE}`);
  }
  const result = v.safeParse(Options, { ...values, file: positionals[0] });
  if (result.success) return result.output;
  const [{ path, message }] = result.issues;
  throw new SetupError(`--${path?.[0].key} ${message}.`);
};
