import { TILE_SIZE } from '@haulnote/contract/map/tile.rule';
import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';

const CHANNELS = 4;
const BARE_LAND = Buffer.from(`${LAND_COLOUR.slice(1)}ff`, 'hex').readUInt32BE();

const fillGaps = (tile: Buffer, neighbour: Buffer): Buffer => {
  for (let at = 0; at < tile.length; at += CHANNELS) {
    const isGap = tile[at + 3] === 0 || tile.readUInt32BE(at) === BARE_LAND;
    if (isGap && neighbour[at + 3] !== 0) tile.writeUInt32BE(neighbour.readUInt32BE(at), at);
  }
  return tile;
};

/**
 * The one that shows the most, and so is the largest, goes on top. The others show where it is clear, and where
 * it has only bare land, which a region paints across the bends of its border.
 */
export const stackTiles = async (pngs: Buffer[]): Promise<Buffer | undefined> => {
  if (pngs.length < 2) return pngs[0];
  const { default: sharp } = await import('sharp');
  const fromTheTop: Buffer[] = await Promise.all(
    pngs.sort((a, b) => b.length - a.length).map(png => sharp(png).ensureAlpha().raw().toBuffer()),
  );
  const raw = { width: TILE_SIZE, height: TILE_SIZE, channels: CHANNELS } as const;
  return sharp(fromTheTop.reduce(fillGaps), { raw }).png({ palette: true, dither: 0 }).toBuffer();
};
