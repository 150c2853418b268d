const HOUR_MS = 3_600_000;

const WORDS = [
  'Conceição',
  'd’Ávila',
  'Muñoz',
  '"doca 2"',
  '50% <b>',
  '=1+1',
  'a\\b',
  '📦',
  "O'Neil",
];

/** What a driver might enter. No two draws are likely to be equal, so a constant or a swap shows. */
export const createValues = ({ random, pick }) => {
  const between = (least: number, most: number) => least + random() * (most - least);
  const whole = (least: number, most: number) => Math.floor(between(least, most + 1));
  return {
    random,
    pick,
    whole,
    maybe: make => (random() < 0.6 ? make() : null),
    decimal: (least: number, most: number, decimals: number) =>
      between(least, most).toFixed(decimals),
    text: () => `${pick(WORDS)} ${whole(0, 999_999)} ${pick(WORDS)}`,
    odometer: () => whole(1000, 900_000),
    phone: () => `+5521998${whole(100_000, 999_999)}`,
    pastInstant: () => new Date(Date.now() - between(1, 500) * HOUR_MS).toISOString(),
    place: () =>
      random() < 0.15
        ? { lat: null, lng: null }
        : { lat: between(-22.92, -22.91), lng: between(-42.82, -42.81) },
  };
};
