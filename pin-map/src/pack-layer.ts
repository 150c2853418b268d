import type { MapArea } from '@haulnote/contract/map/map.schema';
import { sourceOf, type Tile } from '@haulnote/contract/map/tile.rule';
import { DomUtil, GridLayer, type Coords, type DoneCallback } from 'leaflet';

export interface TileSet {
  areas: MapArea[];
  urlOf(tile: Tile): string;
}

/** Draws the tile pack. It asks only for tiles that exist, and scales a coarser one over each gap. */
export class PackLayer extends GridLayer {
  constructor(private readonly tileSet: TileSet) {
    super({ updateWhenIdle: false });
  }

  protected override createTile(wanted: Coords, done: DoneCallback): HTMLElement {
    const frame = DomUtil.create('div', 'map-tile');
    const source = sourceOf(this.tileSet.areas, wanted);
    if (!source) return frame;
    const { tile, left, top, size } = source;
    const image = DomUtil.create('img', '', frame);
    image.alt = '';
    image.style.cssText = `left:${left}px;top:${top}px;width:${size}px;height:${size}px`;
    image.onload = () => done(undefined, frame);
    image.onerror = () => done(new Error('The tile did not load.'), frame);
    image.src = this.tileSet.urlOf(tile);
    return frame;
  }
}
