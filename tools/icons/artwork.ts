import { readFileSync } from 'node:fs';
import sharp, { type Sharp } from 'sharp';

const LOGO_UNITS = 96;

const logo = readFileSync('assets/brand/logo.svg', 'utf8');

/** The truck alone: the logo's one rectangle is its tile. */
const truck = logo.replace(/<rect [^>]*>/, '');

/** A square of `pixels`, with the logo's tile centred and taking `share` of its width. */
const draw = (svg: string, pixels: number, share: number): Sharp => {
  const side = LOGO_UNITS / share;
  const corner = (LOGO_UNITS - side) / 2;
  const frame = `width="${pixels}" height="${pixels}" viewBox="${corner} ${corner} ${side} ${side}"`;
  return sharp(Buffer.from(svg.replace(/viewBox="[^"]*"/, frame)));
};

export const drawLogo = (pixels: number, share = 1): Sharp => draw(logo, pixels, share);

export const drawTruck = (pixels: number, share = 1): Sharp => draw(truck, pixels, share);

/** Only the truck's white parts, for where the system paints an icon in one colour. */
export const drawStencil = (pixels: number, share: number): Sharp => {
  const stencil = truck
    .replace(/#(?!FFFFFF)[\dA-F]{6}/g, '#000000')
    .replace(/(<svg [^>]*>)/, '$1<mask id="white">')
    .replace(
      '</svg>',
      `</mask><rect width="${LOGO_UNITS}" height="${LOGO_UNITS}" fill="#FFFFFF" mask="url(#white)"/></svg>`,
    );
  return draw(stencil, pixels, share);
};
