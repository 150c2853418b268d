const SEGMENT_LENGTH = 160;

// One character outside GSM's basic alphabet would cut a segment to 70.
const OUTSIDE_ALPHABET = /[^ -Z_a-z£¥èéùìòÇØøÅåÆæßÉ¡ÄÖÑÜ§¿äöñüà]/gu;

const inGsmAlphabet = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\p{Dash}/gu, '-')
    .replace(/[‘’`´]/g, "'")
    .replace(OUTSIDE_ALPHABET, letter => letter.normalize('NFKD').replace(OUTSIDE_ALPHABET, ''))
    .replace(/ +/g, ' ')
    .trim();

const shortened = (name: string, room: number): string => {
  if (name.length <= room) return name;
  const lastSpace = name.lastIndexOf(' ', room);
  const kept = name.slice(0, lastSpace > 0 ? lastSpace : Math.max(room, 0));
  // A name should not end on "de", "e" or "&".
  return kept.replace(/( [a-z&-]{1,3})+$/, '');
};

/** Puts the carrier's name before a message, as much of it as one SMS holds. The message stays whole. */
export const inOneSegment = (carrier: string, message: string): string => {
  const rest = `: ${message}`;
  const name = shortened(inGsmAlphabet(carrier), SEGMENT_LENGTH - rest.length);
  return name ? name + rest : message;
};
