import './page.css';
import type { MapPageUpdate } from '@haulnote/contract/map/map-page.interface';
import type { MapArea } from '@haulnote/contract/map/map.schema';
import { tilePath } from '@haulnote/contract/map/tile.rule';
import { createPinMap } from '@haulnote/pin-map/pin-map';

/** Written in by the export, since a page opened from a file may not fetch the manifest. */
declare const MAP_AREAS: MapArea[];
declare const ReactNativeWebView: { postMessage(pinId: string): void };

const map = createPinMap(document.getElementById('map') as HTMLElement, {
  onPinPress: id => ReactNativeWebView.postMessage(id),
  onGroundPress: (_, nearStopId) => nearStopId && ReactNativeWebView.postMessage(nearStopId),
});
let hasTiles = false;

const apply = ({ frame, pins, zoomLabels }: MapPageUpdate): void => {
  if (frame) map.frame(frame);
  // Only after the first frame, so that no tile of another place is loaded on the way.
  if (frame && !hasTiles) {
    map.showTiles({ areas: MAP_AREAS, urlOf: tilePath });
    hasTiles = true;
  }
  if (pins) map.showPins(pins);
  if (zoomLabels) map.showZoomButtons(zoomLabels);
};

// Android sends the event to the document and iOS to the window. Capturing hears both.
window.addEventListener('message', ({ data }) => apply(JSON.parse(data)), { capture: true });
