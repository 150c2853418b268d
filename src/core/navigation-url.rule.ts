import { isLocated, type Place } from '@haulnote/contract/core/place.util';

export interface NavigationTarget extends Place {
  addressText: string;
}

// A bracket would end the label early.
const asLabel = (text: string): string =>
  encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

/** The pin, labelled with its address. Only a stop without a pin is searched for by address. */
export const geoUrl = (target: NavigationTarget): string => {
  if (!isLocated(target)) return `geo:0,0?q=${asLabel(target.addressText)}`;
  const pin = `${target.lat},${target.lng}`;
  return `geo:${pin}?q=${pin}(${asLabel(target.addressText)})`;
};

export const appleMapsUrl = (target: NavigationTarget): string =>
  isLocated(target)
    ? `maps://?ll=${target.lat},${target.lng}&q=${asLabel(target.addressText)}`
    : `maps://?daddr=${asLabel(target.addressText)}`;
