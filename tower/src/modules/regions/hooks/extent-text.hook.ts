import { metresBetween } from '@haulnote/contract/core/place.util';
import type { Bounds } from '@haulnote/contract/map/map.schema';
import { centreOf } from '@haulnote/contract/map/view.rule';
import { useFormat } from '../../../shared/i18n/text.hook';

/** Such as "13 × 14 km". */
export const useExtentText = (): ((bounds: Bounds) => string) => {
  const format = useFormat();
  return bounds => {
    const [west, south, east, north] = bounds;
    const { lat, lng } = centreOf(bounds);
    const sides = [
      metresBetween({ lat, lng: west }, { lat, lng: east }),
      metresBetween({ lat: south, lng }, { lat: north, lng }),
    ];
    return `${sides.map(metres => format.number(Math.max(1, (metres ?? 0) / 1000), 0)).join(' × ')} km`;
  };
};
