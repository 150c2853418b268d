import { expect, test } from 'vitest';
import { appleMapsUrl, geoUrl } from '../navigation-url.rule';

const addressText = 'Rua A (fundos) & B';
const encoded = 'Rua%20A%20%28fundos%29%20%26%20B';

test('navigation gets the exact pin, labelled with the address', () => {
  const stop = { addressText, lat: -22.919412, lng: -42.8186 };
  expect(geoUrl(stop)).toBe(`geo:-22.919412,-42.8186?q=-22.919412,-42.8186(${encoded})`);
  expect(appleMapsUrl(stop)).toBe(`maps://?ll=-22.919412,-42.8186&q=${encoded}`);
});

test('a stop without a pin is handed over by its address', () => {
  const stop = { addressText, lat: null, lng: null };
  expect(geoUrl(stop)).toBe(`geo:0,0?q=${encoded}`);
  expect(appleMapsUrl(stop)).toBe(`maps://?daddr=${encoded}`);
});
