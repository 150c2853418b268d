import type { Point } from '@haulnote/contract/core/place.util';
import { createPinMap, type PinMap } from '@haulnote/pin-map/pin-map';
import { mapText } from '@haulnote/presentation/map/map.locales';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { palette, tones, type Tone } from '../../../shared/theme';
import { useGround } from '../hooks/ground.hook';

export interface MapViewPin extends Point {
  id: string;
  /** Drawn inside the pin. */
  text: string;
  /** Shown on hover, and read out by a screen reader. */
  label: string;
  tone: Tone;
  kind?: 'stop' | 'vehicle';
}

export interface MapViewProps {
  label: string;
  height: number | string;
  pins: MapViewPin[];
  track?: Point[];
  /** The map fits its content when that first arrives, and again whenever this changes. */
  fitKey?: string;
  /** What to fit instead of the content, whose arrival then moves nothing. */
  frame?: Point[];
  onPinClick?(id: string): void;
  onMapClick?(point: Point): void;
  onReady?(map: PinMap): void;
}

const NO_TRACK: Point[] = [];

export const MapView = ({
  label,
  height,
  pins,
  track = NO_TRACK,
  fitKey,
  frame,
  onPinClick,
  onMapClick,
  onReady,
}: MapViewProps): ReactNode => {
  const text = useText(mapText);
  const ground = useGround();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<PinMap | null>(null);

  const pressPin = useEffectEvent((id: string) => onPinClick?.(id));
  const pressGround = useEffectEvent((point: Point) => onMapClick?.(point));
  const announce = useEffectEvent((created: PinMap) => onReady?.(created));
  const fit = useEffectEvent(() => map?.frame(frame ?? [...pins, ...track]));
  const hasPins = !frame && pins.length > 0;
  const hasTrack = !frame && track.length > 0;

  useEffect(() => {
    const created = createPinMap(container.current as HTMLElement, {
      onPinPress: id => pressPin(id),
      onGroundPress: point => pressGround(point),
    });
    setMap(created);
    announce(created);
    return created.remove;
  }, []);
  useEffect(() => fit(), [map, fitKey, hasPins, hasTrack]);
  useEffect(() => {
    if (ground) map?.showTiles(ground);
  }, [map, ground]);
  useEffect(() => {
    map?.showPins(
      pins.map(({ tone, kind = 'stop', ...pin }) => ({ ...pin, kind, colour: tones[tone].solid })),
      count => text('vehicles', { count }),
    );
  }, [map, pins, text]);
  useEffect(() => map?.showTrack(track), [map, track]);
  useEffect(() => {
    map?.showZoomButtons({ zoomIn: text('zoomIn'), zoomOut: text('zoomOut') });
  }, [map, text]);

  return (
    <div
      ref={container}
      role="group"
      aria-label={label}
      style={{ height, borderRadius: 14, border: `1px solid ${palette.border}` }}
    />
  );
};
