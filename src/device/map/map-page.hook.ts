import { palette } from '@haulnote/presentation/look/palette';
import type { MapPageEvent, MapPageUpdate, Pin } from '@haulnote/contract/map/map-page.interface';
import { mapText } from '@haulnote/presentation/map/map.locales';
import { useEffect, useEffectEvent, useReducer } from 'react';
import type { MapProps } from '../../shared/device-views.interface';
import { useText } from '../../shared/i18n/text.hook';

interface MapPage {
  /** Call it each time the page has loaded. */
  onLoad(): void;
  onMessage(message: string): Promise<void>;
}

/** Keeps the Leaflet page in step with the props. */
export const useMapPage = (
  { streets, frame, pins, position, onPinPress }: MapProps,
  post: (message: string) => void,
): MapPage => {
  const t = useText(mapText);
  const [loads, countLoad] = useReducer((count: number) => count + 1, 0);
  const send = useEffectEvent((update: MapPageUpdate): void => {
    if (loads > 0) post(JSON.stringify(update));
  });

  useEffect(
    () => send({ heldStreets: { areas: streets.areas, keys: streets.keys } }),
    [loads, streets],
  );
  useEffect(() => send({ frame: frame.map(({ lat, lng }) => ({ lat, lng })) }), [loads, frame]);
  useEffect(() => {
    const shown = pins.map((pin): Pin => ({ ...pin, kind: 'stop' }));
    if (position) {
      shown.push({ ...position, id: 'driver', kind: 'position', text: '', colour: palette.text });
    }
    send({ pins: shown });
  }, [loads, pins, position]);
  useEffect(() => send({ zoomLabels: { zoomIn: t('zoomIn'), zoomOut: t('zoomOut') } }), [loads, t]);

  const onMessage = async (message: string): Promise<void> => {
    const { pressedPin, wantedTile: key }: MapPageEvent = JSON.parse(message);
    if (pressedPin) onPinPress(pressedPin);
    if (!key) return;
    const base64 = await streets.readBase64(key).catch(() => '');
    post(JSON.stringify({ tile: { key, base64 } } satisfies MapPageUpdate));
  };
  return { onLoad: () => countLoad(), onMessage };
};
