import { LAND_COLOUR } from '@haulnote/contract/map/view.rule';

export interface LayerStyle {
  colour: string;
  minZoom: number;
  /** A line's width in pixels at `minZoom` and each level after it. A layer with none is filled. */
  widths?: number[];
  /** The colour of its edge. A road too thin to have one is drawn in this colour alone. */
  casing?: string;
}

export interface LabelStyle {
  colour: string;
  size: number;
  weight: 500 | 600;
  /** The room kept clear around it, in pixels. */
  margin: number;
  hasDot?: boolean;
}

export const WATER = '#A9D2EA';
export const HALO = '#FFFFFF';

const road = (colour: string, casing: string, minZoom: number, widths: number[]): LayerStyle => ({
  colour,
  casing,
  minZoom,
  widths,
});

/** In drawing order, lowest first. */
export const LAYERS = {
  land: { colour: LAND_COLOUR, minZoom: 0 },
  builtUp: { colour: '#E5DFD6', minZoom: 6 },
  grass: { colour: '#DDEBCB', minZoom: 12 },
  forest: { colour: '#C7E0B4', minZoom: 9 },
  sand: { colour: '#F7EDC9', minZoom: 11 },
  sea: { colour: WATER, minZoom: 0 },
  stream: { colour: WATER, minZoom: 13, widths: [0.8, 1, 1.4, 2, 3] },
  river: { colour: WATER, minZoom: 6, widths: [0.8, 1, 1.2, 1.4, 1.4, 1.4, 1.4, 1.8, 2.4, 3.5, 5] },
  greatRiver: { colour: WATER, minZoom: 4, widths: [0.8, 1, 1.4, 1.8, 2.2, 2.6] },
  // Its edge hides the hairline between two waters that meet.
  water: { colour: WATER, casing: WATER, minZoom: 2 },
  building: { colour: '#DBD2C9', minZoom: 15 },
  runway: { colour: '#C9C9D9', minZoom: 12, widths: [2, 3, 6, 11, 20] },
  stateLine: { colour: '#B5A6BD', minZoom: 4, widths: [0.7, 0.8, 1, 1, 1.2] },
  border: { colour: '#9884A3', minZoom: 1, widths: [0.5, 0.6, 0.8, 1, 1.2, 1.6] },
  railway: { colour: '#A5A8AE', minZoom: 12, widths: [0.8, 1, 1.2, 1.6] },
  track: { colour: '#D2C8BA', minZoom: 14, widths: [0.8, 1, 1.4] },
  service: road(HALO, '#D2C8BA', 15, [2, 3.5, 6]),
  street: road(HALO, '#D2C8BA', 12, [0.6, 1, 2.2, 4.5, 8, 12]),
  tertiary: road('#FDF8DC', '#D2C8BA', 11, [1, 2, 2.6, 4, 6.5, 10, 14]),
  secondary: road('#FDE3A0', '#E3BE6E', 9, [0.8, 1, 1.4, 2.2, 3, 4.5, 7, 11, 15]),
  primary: road('#FDE3A0', '#E3BE6E', 6, [0.9, 1.2, 2, 2, 2.2, 2.4, 3, 4, 5.5, 8, 12, 16]),
  highway: road('#FBBF87', '#E8A063', 5, [0.8, 1.3, 2, 2.4, 2.8, 3, 3, 3.5, 4.5, 6, 8.5, 12, 16]),
} satisfies Record<string, LayerStyle>;

export const LABELS = {
  country: { colour: '#6B5B78', size: 13, weight: 600, margin: 6 },
  metropolis: { colour: '#2B3038', size: 14, weight: 600, margin: 8, hasDot: true },
  city: { colour: '#2B3038', size: 12, weight: 500, margin: 8, hasDot: true },
  municipality: { colour: '#5B6270', size: 11, weight: 500, margin: 17, hasDot: true },
  town: { colour: '#2B3038', size: 18, weight: 600, margin: 4 },
  district: { colour: '#5B6270', size: 13, weight: 600, margin: 4 },
  street: { colour: '#2B3038', size: 11, weight: 500, margin: 2 },
  landmark: { colour: '#6B5B78', size: 11, weight: 500, margin: 5 },
} satisfies Record<string, LabelStyle>;

export type LayerName = keyof typeof LAYERS;
export type LabelKind = keyof typeof LABELS;
