import { palette } from '@haulnote/presentation/look/palette';
import type { MapPageUpdate, Pin } from '@haulnote/contract/map/map-page.interface';
import { mapText } from '@haulnote/presentation/map/map.locales';
import { useEffect, useEffectEvent, useReducer } from 'react';
import type { MapProps } from '../../shared/device-views.interface';
import { useText } from '../../shared/i18n/text.hook';

/** Keeps the Leaflet page in step with the props. Call the result each time the page has loaded. */
export const useMapPage = (
  { frame, pins, position }: MapProps,
  post: (message: string) => void,
): (() => void) => {
  const t = useText(mapText);
  const [loads, countLoad] = useReducer((count: number) => count + 1, 0);
  const send = useEffectEvent((update: MapPageUpdate): void => {
    if (loads > 0) post(JSON.stringify(update));
  });

  useEffect(() => send({ frame: frame.map(({ lat, lng }) => ({ lat, lng })) }), [loads, frame]);
  useEffect(() => {
    const shown = pins.map((pin): Pin => ({ ...pin, kind: 'stop' }));
    if (position) {
      shown.push({ ...position, id: 'driver', kind: 'position', text: '', colour: palette.text });
    }
    send({ pins: shown });
  }, [loads, pins, position]);
  useEffect(() => send({ zoomLabels: { zoomIn: t('zoomIn'), zoomOut: t('zoomOut') } }), [loads, t]);

  return countLoad;
};
