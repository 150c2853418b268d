import { LIMITS } from '@haulnote/contract/core/limits';
import sharp, { type Sharp } from 'sharp';

const svg = (width: number, height: number, shapes: string): Sharp =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`,
    ),
  );

const WALLS = ['#cfd8dc', '#d7ccc8', '#c8d6c5', '#e3dcc2'];

/** Boxes on a pallet; each variant stacks them differently. */
export const drawCargoPhoto = (variant: number): Promise<Buffer> => {
  const boxes = Array.from({ length: 6 + (variant % 6) }, (_, index) => {
    const [x, y] = [
      170 + (index % 4) * 116 + ((index * variant) % 7),
      380 - Math.floor(index / 4) * 98,
    ];
    return `<g transform="translate(${x} ${y})"><rect width="110" height="96" fill="#c69c6d" stroke="#8d6e46" stroke-width="3"/><rect x="47" width="16" height="40" fill="#e9d8b4"/><rect x="12" y="60" width="38" height="22" fill="#fff"/></g>`;
  });
  const room = `<rect width="800" height="600" fill="${WALLS[variant % WALLS.length]}"/><rect y="440" width="800" height="160" fill="#8f969c"/><rect x="150" y="478" width="506" height="34" fill="#7a5a34"/>`;
  return svg(800, 600, room + boxes.join(''))
    .jpeg()
    .toBuffer();
};

/** Ink on a transparent ground. */
export const drawSignature = (variant: number): Promise<Buffer> => {
  const loops = Array.from({ length: 8 }, (_, index) => {
    const height = 40 + (((index + 2) * (variant + 3) * 37) % 110);
    return `c 60 ${-height} -25 ${-height} 20 0 s 18 -20 32 -4`;
  });
  return svg(
    600,
    260,
    `<path d="M70 190 ${loops.join(' ')}" fill="none" stroke="#0F172A" stroke-width="4" stroke-linecap="round"/>`,
  )
    .png()
    .toBuffer();
};

export const drawReceipt = (variant: number): Promise<Buffer> => {
  const lines = Array.from(
    { length: 11 },
    (_, index) =>
      `<path d="M170 ${190 + index * 42}h${90 + (((index + variant) * 53) % 90)}M385 ${190 + index * 42}h45" stroke="#777" stroke-width="9"/>`,
  );
  return svg(
    600,
    800,
    `<rect width="600" height="800" fill="#4e5a63"/><rect x="140" y="60" width="320" height="660" fill="#fbfaf5"/><rect x="210" y="105" width="180" height="22" fill="#444"/>${lines.join('')}`,
  )
    .jpeg()
    .toBuffer();
};

/** A drawing as a phone would upload it: full size, and with the grain that makes a photo heavy. */
export const asCameraPhoto = async (drawing: Buffer): Promise<Buffer> => {
  const [width, height] = [LIMITS.photoLongSide, LIMITS.photoLongSide * 0.75];
  const noise = { type: 'gaussian', mean: 128, sigma: 22 } as const;
  const grain = { width, height, channels: 3, background: 'grey', noise } as const;
  return sharp(drawing)
    .resize(width, height)
    .composite([{ input: { create: grain }, blend: 'overlay' }])
    .jpeg({ quality: LIMITS.photoQuality * 100 })
    .toBuffer();
};

/** The stamped and signed stubs of up to three invoices, on a counter. */
export const drawStubs = (numbers: readonly string[]): Promise<Buffer> => {
  const stubs = numbers.map(
    (
      number,
      index,
    ) => `<g transform="translate(70 ${620 - numbers.length * 170 + index * 340}) rotate(-2)" font-family="sans-serif">
      <rect width="1460" height="290" fill="#f3f0e6"/>
      <path d="M20 20h1420v250H20zM1160 20v250M20 110h1140M340 110v160" fill="none" stroke="#222" stroke-width="3"/>
      <g font-size="19" fill="#222">
        <text x="34" y="56">RECEBEMOS OS PRODUTOS CONSTANTES DA NOTA FISCAL INDICADA AO LADO</text>
        <text x="34" y="138">DATA DE RECEBIMENTO</text><text x="354" y="138">IDENTIFICAÇÃO E ASSINATURA DO RECEBEDOR</text>
        <g font-size="40" font-weight="bold" text-anchor="middle"><text x="1300" y="110">NF-e</text><text x="1300" y="180">Nº ${number}</text></g>
      </g>
      <g fill="none" stroke="#1d3a9c" stroke-width="4"><path d="M400 235${' c50-70-20-70 16 0s16-24 30-4'.repeat(7)}"/><rect x="820" y="160" width="300" height="90"/></g>
      <text x="850" y="220" font-size="38" fill="#1d3a9c">RECEBIDO</text>
    </g>`,
  );
  return svg(1600, 1200, `<rect width="1600" height="1200" fill="#8a7358"/>${stubs.join('')}`)
    .jpeg()
    .toBuffer();
};
