import './page.css';
import type {
  HeldStreets,
  MapPageEvent,
  MapPageUpdate,
} from '@haulnote/contract/map/map-page.interface';
import type { MapArea } from '@haulnote/contract/map/map.schema';
import { keyOfTile, tilePath } from '@haulnote/contract/map/tile.rule';
import type { TileSet } from '@haulnote/pin-map/pack-layer';
import { createPinMap } from '@haulnote/pin-map/pin-map';

/** Written in by the export, since a page opened from a file may not fetch the manifest. */
declare const MAP_AREAS: MapArea[];
declare const ReactNativeWebView: { postMessage(message: string): void };

const post = (event: MapPageEvent): void => ReactNativeWebView.postMessage(JSON.stringify(event));

const map = createPinMap(document.getElementById('map') as HTMLElement, {
  onPinPress: pressedPin => post({ pressedPin }),
  onGroundPress: (_, pressedPin) => pressedPin && post({ pressedPin }),
});
const waitingByKey = new Map<string, ((url: string) => void)[]>();
let streets: TileSet | undefined;
let isFramed = false;

// The app hands each tile in, so that the page needs no access to the app's files.
const askForTile = (key: string): Promise<string> =>
  new Promise(resolve => {
    const waiting = waitingByKey.get(key) ?? [];
    waitingByKey.set(key, [...waiting, resolve]);
    if (!waiting.length) post({ wantedTile: key });
  });

const receiveTile = (key: string, base64: string): void => {
  waitingByKey.get(key)?.forEach(resolve => resolve(`data:image/png;base64,${base64}`));
  waitingByKey.delete(key);
};

const tileSetOf = ({ areas, keys }: HeldStreets): TileSet => {
  const held = new Set(keys);
  return {
    areas,
    has: tile => held.has(keyOfTile(tile)),
    urlOf: tile => askForTile(keyOfTile(tile)),
  };
};

const apply = ({ frame, pins, zoomLabels, heldStreets, tile }: MapPageUpdate): void => {
  const isFirstFrame = frame && !isFramed;
  if (heldStreets) streets = tileSetOf(heldStreets);
  if (frame) {
    map.frame(frame);
    isFramed = true;
  }
  // Only after the first frame, so that no tile of another place is loaded on the way.
  if (isFirstFrame || (heldStreets && isFramed))
    map.showTiles({ pack: { areas: MAP_AREAS, urlOf: tilePath }, streets });
  if (tile) receiveTile(tile.key, tile.base64);
  if (pins) map.showPins(pins);
  if (zoomLabels) map.showZoomButtons(zoomLabels);
};

// Android sends the event to the document and iOS to the window. Capturing hears both.
window.addEventListener('message', ({ data }) => apply(JSON.parse(data)), { capture: true });
