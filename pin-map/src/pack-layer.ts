import type { MapArea } from '@haulnote/contract/map/map.schema';
import {
  isCovered,
  nearestSource,
  type Tile,
  type TileSource,
} from '@haulnote/contract/map/tile.rule';
import { DomUtil, GridLayer, type Coords, type DoneCallback } from 'leaflet';

export interface TileSet {
  areas: MapArea[];
  /** For a set that has only some of its areas' tiles. */
  has?(tile: Tile): boolean;
  urlOf(tile: Tile): string | Promise<string>;
}

/** The bundled pack, and the company's own streets over it. */
export interface Ground {
  pack: TileSet;
  streets?: TileSet;
}

/** Scaled up by this many levels, the pack's names and roads are blots that would drown the streets and pins. */
const LEVELS_TO_FADE = 3;

const sourceIn = ({ areas, has }: TileSet, wanted: Tile): TileSource | null =>
  nearestSource(has ?? (tile => isCovered(areas, tile)), wanted);

/** Settles once the picture has loaded or failed. One that failed leaves what lies beneath it in view. */
const addImage = async (
  frame: HTMLElement,
  className: string,
  set: TileSet,
  { tile, left, top, size }: TileSource,
): Promise<void> => {
  const image = DomUtil.create('img', className, frame);
  image.alt = '';
  image.style.cssText = `left:${left}px;top:${top}px;width:${size}px;height:${size}px`;
  image.src = await set.urlOf(tile);
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = reject;
  }).catch(() => image.remove());
};

/** Draws the ground. It asks only for tiles that exist, and scales a coarser one over each gap. */
export class PackLayer extends GridLayer {
  constructor(private readonly ground: Ground) {
    super({ updateWhenIdle: false });
  }

  protected override createTile(wanted: Coords, done: DoneCallback): HTMLElement {
    const frame = DomUtil.create('div', 'map-tile');
    const { pack, streets } = this.ground;
    const lower = sourceIn(pack, wanted);
    const upper = streets && sourceIn(streets, wanted);
    const isUpperAsSharp = upper && upper.tile.z >= (lower?.tile.z ?? 0);
    const isFaded = lower && wanted.z - lower.tile.z >= LEVELS_TO_FADE;
    Promise.all([
      lower && addImage(frame, isFaded ? 'map-faded' : '', pack, lower),
      isUpperAsSharp && addImage(frame, 'map-streets', streets, upper),
    ]).then(() => done(undefined, frame));
    return frame;
  }
}
